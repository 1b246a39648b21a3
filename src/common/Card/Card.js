import { useBreakpoint } from '@/hooks/useBreakpoint';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/** A `Column` with a card's padding, for the parts of a flush card. */
export function CardSection({ style, ...props }) {
  const { cardGap, cardPadding } = useBreakpoint();
  return (
    <Column
      gap="md"
      {...props}
      style={[
        { paddingHorizontal: cardPadding, paddingVertical: cardGap },
        style,
      ]}
    />
  );
}

/** `isFlush` leaves out the padding, for tables and lists. `isInset` is a card inside a card. */
export default function Card({ isFlush, isInset, style, ...props }) {
  const Container = isFlush ? Column : CardSection;
  return (
    <Container
      {...props}
      style={[
        styles.card,
        isFlush && styles.flush,
        isInset && styles.inset,
        style,
      ]}
    />
  );
}

/** A card's title, with `children` at its right. */
export function CardHeader({ title, subtitle, children }) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Column style={styles.titles}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
