import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import {
  Card,
  Column,
  DeltaLabel,
  IconTile,
  Row,
  Text,
  Touchable,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

const MIN_CARD_WIDTH = 300;
const APPEARANCES_BY_KIND = {
  fastestGrowth: { icon: 'trending-up', tone: 'positive' },
  largestBasket: { icon: 'basket-outline', tone: 'info' },
  steepestDecline: { icon: 'trending-down', tone: 'negative' },
};

function HighlightCard({
  highlight: { kind, name, metric, value },
  currency,
  onPress,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      style={[styles.growing, { width: MIN_CARD_WIDTH * fontScale }]}
      onPress={onPress}
    >
      <Card align="center" style={styles.highlight}>
        <IconTile {...APPEARANCES_BY_KIND[kind]} />
        <Column fill>
          <Row justify="space-between">
            <Text variant="caption" color="textMuted" style={styles.shrinking}>
              {t(`ranking.highlights.${kind}`)}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              align="right"
              style={styles.shrinking}
            >
              {t(`metrics.${metric}`)}
            </Text>
          </Row>
          <Row justify="space-between">
            <Text
              variant="subheading"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {name}
            </Text>
            {kind === 'largestBasket' ? (
              <Text variant="subheading">{format.money(value, currency)}</Text>
            ) : (
              <DeltaLabel variant="subheading" value={value} />
            )}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

export default function Highlights({ highlights, currency, onPress }) {
  const { cardGap } = useBreakpoint();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.growing, { gap: cardGap }]}
    >
      {highlights.map(highlight => (
        <HighlightCard
          key={highlight.kind}
          highlight={highlight}
          currency={currency}
          onPress={() => onPress(highlight)}
        />
      ))}
    </ScrollView>
  );
}
