import { ScrollView } from 'react-native';
import { Card, Row } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import ImportHistory from './ImportHistory';
import styles from './styles';

/** Shows the history beside `children` in a wide window. */
export default function HistoryLayout({ children, ...historyProps }) {
  const { isWide, cardGap } = useBreakpoint();
  return (
    <Row fill gap={cardGap} align="stretch">
      {children}
      {isWide && (
        <Card isFlush style={styles.panel}>
          <ScrollView nestedScrollEnabled>
            <ImportHistory {...historyProps} />
          </ScrollView>
        </Card>
      )}
    </Row>
  );
}
