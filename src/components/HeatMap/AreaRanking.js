import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, InlineBar, Row, Text, Touchable } from '@/common';
import styles from './styles';

const RankingRow = memo(function RankingRow({ area, isSelected, onSelect }) {
  const hasValue = area.value !== null;
  return (
    <Touchable
      role="radio"
      aria-label={`${area.name}, ${area.valueText}`}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() => onSelect(area.id)}
    >
      <Text
        variant="small"
        color="textMuted"
        align="center"
        style={styles.rank}
      >
        {area.rank}
      </Text>
      <Text
        variant="small"
        weight={isSelected ? 'semiBold' : 'medium'}
        numberOfLines={2}
        style={styles.fill}
      >
        {area.name}
      </Text>
      {hasValue && <InlineBar fraction={area.fraction} style={styles.bar} />}
      <Text
        variant="small"
        weight={hasValue ? 'semiBold' : 'regular'}
        color={hasValue ? 'text' : 'textMuted'}
        align="right"
        style={styles.value}
      >
        {area.valueText}
      </Text>
    </Touchable>
  );
});

export default function AreaRanking({
  ranking: { measure, areas },
  selectedId,
  onSelect,
}) {
  const { t } = useTranslation();
  const title = t(`heatMap.measures.${measure}.ranking`);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.rankingHeader}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`heatMap.measures.${measure}.unit`)}
        </Text>
      </Row>
      <View role="radiogroup" aria-label={title}>
        {areas.map(area => (
          <RankingRow
            key={area.id}
            area={area}
            isSelected={area.id === selectedId}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Column>
  );
}
