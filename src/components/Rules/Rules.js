import { useTranslation } from 'react-i18next';
import { ListSkeleton, Note, QueryView } from '@/common';
import { useListRulesQuery } from '@/store/recommendations/recommendationsApi';
import { RULE_DEFINITIONS, RULE_KINDS } from '@/utils/rules';
import ManagePage from '../Manage/ManagePage';
import RuleCard from './RuleCard';

/** A rule that was deleted through the API is shown as disabled, and saving creates it again. */
function findRule(rules, kind) {
  return (
    rules.find(rule => rule.kind === kind) ?? {
      kind,
      threshold: RULE_DEFINITIONS[kind].defaultThreshold,
      enabled: false,
    }
  );
}

export default function Rules() {
  const { t } = useTranslation();
  const query = useListRulesQuery();
  return (
    <ManagePage query={query} subtitle={t('rules.subtitle')}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ items }) => (
          <>
            {RULE_KINDS.map(kind => (
              <RuleCard key={kind} rule={findRule(items, kind)} />
            ))}
            <Note>{t('rules.note')}</Note>
          </>
        )}
      </QueryView>
    </ManagePage>
  );
}
