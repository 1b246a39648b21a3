import { useTranslation } from 'react-i18next';
import { Badge, Card, DeltaLabel, RichText, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/localization/numberFormats';
import { findMissingReason, listOmissions } from './effects';
import styles from './styles';

const TONES_BY_SIGN = { 1: 'positive', 0: 'neutral', '-1': 'negative' };

function LiftFigures({ metric, effect, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatValue = value => format.metric(value, metric, currency);
  const formatDifference = value =>
    metric === 'sales'
      ? formatValue(value)
      : t('effect.visitorCount', { count: Math.round(value) });
  const captions = [
    t('effect.baselineWeeks', { weekCount: effect.baselineWeekCount }),
    ...listOmissions(effect).map(({ reason, count }) =>
      t(`effect.omitted.${reason}`, { count }),
    ),
  ];
  return (
    <>
      <Row wrap justify="space-between" gap="xs">
        <DeltaLabel value={effect.liftPercent} variant="value" />
        <Badge
          label={format.signed(effect.difference, formatDifference)}
          tone={TONES_BY_SIGN[Math.sign(effect.difference)]}
        />
      </Row>
      <RichText
        variant="small"
        i18nKey="effect.versusBaseline"
        values={{
          actual: formatValue(effect.actual),
          baseline: formatValue(effect.baseline),
        }}
      />
      {captions.map(caption => (
        <Text key={caption} variant="caption" color="textMuted">
          {caption}
        </Text>
      ))}
    </>
  );
}

export default function LiftTile({ metric, effect, currency }) {
  const { t } = useTranslation();
  return (
    <Card
      isInset
      accessible
      gap="xxs"
      testID={`${metric}-lift`}
      style={styles.tile}
    >
      <Text variant="caption" weight="medium" color="textMuted">
        {t(`effect.lift.${metric}`)}
      </Text>
      {effect.actual === null ? (
        <>
          <Text variant="value">{MISSING_VALUE}</Text>
          <Text variant="small" color="textMuted">
            {t(`effect.missing.${findMissingReason([effect])}.title`)}
          </Text>
        </>
      ) : (
        <LiftFigures metric={metric} effect={effect} currency={currency} />
      )}
    </Card>
  );
}
