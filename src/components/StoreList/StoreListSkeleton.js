import times from 'lodash/times';
import { Card, KpiRowSkeleton, Row, Skeleton } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useColumnCount } from './useColumnCount';

export default function StoreListSkeleton() {
  const { cardGap } = useBreakpoint();
  const columnCount = useColumnCount();
  return (
    <>
      <Card>
        <KpiRowSkeleton />
      </Card>
      {times(2, rowIndex => (
        <Row key={rowIndex} gap={cardGap}>
          {times(columnCount, columnIndex => (
            <Card key={columnIndex} fill gap="xl">
              <Skeleton width={132} height={16} />
              <KpiRowSkeleton />
              <Skeleton height={80} />
            </Card>
          ))}
        </Row>
      ))}
    </>
  );
}
