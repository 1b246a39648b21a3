import { useTranslation } from 'react-i18next';
import {
  CardHeader,
  CardSection,
  Column,
  Divider,
  QueryView,
  Skeleton,
  Text,
  TextLink,
} from '@/common';
import { getPageItems } from '@/store/api/getPageItems';
import {
  importsApi,
  isJobRunning,
  JOB_POLLING_INTERVAL_MS,
  useListImportsInfiniteQuery,
} from '@/store/imports/importsApi';
import HistoryRow from './HistoryRow';

export default function ImportHistory({ selectedJobIds = [], onSelectJob }) {
  const { t } = useTranslation();
  const { data } = importsApi.endpoints.listImports.useInfiniteQueryState();
  const jobs = getPageItems(data);
  const query = useListImportsInfiniteQuery(undefined, {
    pollingInterval: jobs.some(isJobRunning) ? JOB_POLLING_INTERVAL_MS : 0,
  });
  const skeleton = (
    <CardSection>
      <Skeleton width="60%" height={14} />
      <Skeleton width="40%" height={10} />
    </CardSection>
  );

  return (
    <Column>
      <CardSection>
        <CardHeader
          title={t('import.history.title')}
          subtitle={t('import.history.subtitle')}
        />
      </CardSection>
      <Divider />
      <QueryView isBare query={query} skeleton={skeleton}>
        {() => (
          <Column>
            {jobs.map(job => (
              <HistoryRow
                key={job.id}
                job={job}
                isSelected={selectedJobIds.includes(job.id)}
                onPress={() => onSelectJob(job)}
              />
            ))}
            {jobs.length === 0 && (
              <CardSection>
                <Text variant="small" color="textMuted">
                  {t('import.history.empty')}
                </Text>
              </CardSection>
            )}
            {query.hasNextPage && (
              <TextLink
                requiresNetwork
                label={t('import.history.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </Column>
        )}
      </QueryView>
    </Column>
  );
}
