import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Note } from '@/common';
import { selectSessionEndReason } from '@/store/session/sessionSlice';

const NOTES_BY_REASON = {
  sessionExpired: { tone: 'warning', textKey: 'signIn.sessionExpired' },
  sessionRevoked: { tone: 'warning', textKey: 'signIn.sessionRevoked' },
  accountDeleted: { tone: 'positive', textKey: 'signIn.accountDeleted' },
  organisationDeleted: {
    tone: 'positive',
    textKey: 'signIn.organisationDeleted',
  },
};

/** Says why the last session ended, unless the member signed out. */
export default function SessionEndNote() {
  const { t } = useTranslation();
  const reason = useSelector(selectSessionEndReason);
  if (!reason) {
    return null;
  }
  const { tone, textKey } =
    NOTES_BY_REASON[reason] ?? NOTES_BY_REASON.sessionExpired;
  return (
    <Note isBoxed tone={tone}>
      {t(textKey)}
    </Note>
  );
}
