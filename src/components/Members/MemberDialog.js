import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Card,
  Field,
  FormDialog,
  FormField,
  Note,
  Row,
  SegmentedControl,
  StoreChecklist,
  SwitchRow,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useEntityForm } from '@/hooks/useSchemaForm';
import {
  useInviteMemberMutation,
  useUpdateMemberMutation,
} from '@/store/members/membersApi';
import { selectMember } from '@/store/session/sessionSlice';
import { emailSchema } from '@/utils/formSchemas';
import { showSuccessToast } from '@/utils/toast';
import EmailField from '../SignIn/EmailField';
import { MemberIdentity } from './MemberCells';

const ROLES = ['admin', 'analyst', 'storeManager'];

const schema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  storeIds: z.array(z.string()),
  canViewVideo: z.boolean(),
});

/** Edits `member`'s access, or invites them when `member` has no id. */
export default function MemberDialog({ member, onClose }) {
  const { t } = useTranslation();
  const { id } = member;
  const isSelf = useSelector(selectMember).id === id;
  const form = useEntityForm(schema, {
    email: member.email,
    role: member.role,
    storeIds: member.storeIds,
    // An admin's video access comes with the role, so it ends with a demotion.
    canViewVideo: member.canViewVideo && member.role !== 'admin',
  });
  const { role, storeIds } = useWatch({ control: form.control });
  const [inviteMember] = useInviteMemberMutation();
  const [updateMember] = useUpdateMemberMutation();

  const save = useAction(
    async (values, idempotencyKey) => {
      if (id) {
        await updateMember({ ...values, id }).unwrap();
      } else {
        await inviteMember({ ...values, idempotencyKey }).unwrap();
        showSuccessToast(
          t('members.invitationQueued', { email: values.email }),
        );
      }
      onClose();
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={save}
      title={t(id ? 'members.edit' : 'members.invite')}
      submitLabel={t(id ? 'actions.saveChanges' : 'members.sendInvitation')}
      onClose={onClose}
    >
      {id ? (
        <Row>
          <MemberIdentity member={member} />
        </Row>
      ) : (
        <EmailField
          form={form}
          autoComplete="off"
          returnKeyType="done"
          hint={t('members.emailHint')}
        />
      )}
      <Field label={t('members.role')} hint={t(`members.roleHints.${role}`)}>
        <FormField
          form={form}
          name="role"
          as={SegmentedControl}
          label={t('members.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`members.roles.${value}`),
          }))}
        />
      </Field>
      {role !== 'admin' && (
        <>
          {isSelf && (
            <Note isBoxed tone="warning">
              {t('members.ownRoleWarning')}
            </Note>
          )}
          <FormField
            form={form}
            name="storeIds"
            as={StoreChecklist}
            label={t('members.storeAccess')}
            hint={storeIds.length === 0 && t('members.noStoresHint')}
          />
          <Card isInset>
            <FormField
              form={form}
              name="canViewVideo"
              as={SwitchRow}
              icon="video-outline"
              label={t('members.canViewVideo')}
              hint={t('members.videoHint')}
            />
          </Card>
        </>
      )}
    </FormDialog>
  );
}
