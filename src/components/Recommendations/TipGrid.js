import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { Column, Row, Spacer } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import TipCard from './TipCard';

const NO_POSITION_KEEPING = { disabled: true };

export default function TipGrid({ query, tips, ...cardProps }) {
  const { isWide, cardGap, pagePadding } = useBreakpoint();
  const refreshControl = useRefreshControl(query);
  const columnCount = isWide ? 2 : 1;
  return (
    <Column fill style={{ marginBottom: -pagePadding }}>
      <FlashList
        data={chunk(tips, columnCount)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        renderItem={({ item: rowTips }) => (
          <Row gap={cardGap} align="stretch" style={{ paddingBottom: cardGap }}>
            {rowTips.map((tip, index) => (
              <TipCard key={index} tip={tip} {...cardProps} />
            ))}
            {rowTips.length < columnCount && <Spacer />}
          </Row>
        )}
      />
    </Column>
  );
}
