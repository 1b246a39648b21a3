import chunk from 'lodash/chunk';
import { Column, QueryList, Row, Spacer } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import TipCard from './TipCard';

export default function TipGrid({ query, tips, ...cardProps }) {
  const { isWide, cardGap, pagePadding } = useBreakpoint();
  const columnCount = isWide ? 2 : 1;
  return (
    <Column fill style={{ marginBottom: -pagePadding }}>
      <QueryList
        query={query}
        data={chunk(tips, columnCount)}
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
