import isNil from 'lodash/isNil';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  CardSection,
  Column,
  DeltaLabel,
  IconTile,
  RichText,
  Row,
  Text,
  TextLink,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/localization/numberFormats';
import { RULE_DEFINITIONS } from '@/utils/rules';
import ComparisonBars from './ComparisonBars';
import { describeTip } from './describeTip';
import styles from './styles';
import { useTipLink } from './useTipLink';

function Statistic({ label, text, change }) {
  return (
    <Column accessible gap="xxs" style={styles.statistic}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row gap={6}>
        {(text || isNil(change)) && (
          <Text weight="semiBold">{text ?? MISSING_VALUE}</Text>
        )}
        {!isNil(change) && (
          <DeltaLabel value={change} variant={text ? 'caption' : 'body'} />
        )}
      </Row>
    </Column>
  );
}

export default function TipCard({ tip, range, onOpenEvent }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const link = useTipLink(tip, range, onOpenEvent);
  const { icon, tone } = RULE_DEFINITIONS[tip.kind];
  const { sentence, bars, formatBarValue, statistics } = describeTip(
    tip,
    t,
    useFormat(),
  );
  return (
    <Card isFlush fill role="article">
      <CardSection gap="lg" style={styles.body}>
        <Row wrap>
          <Row gap="md" style={styles.rule}>
            <IconTile icon={icon} tone={tone} />
            <Column fill>
              <Text role="heading" weight="semiBold">
                {t(`rules.kinds.${tip.kind}.name`)}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`rules.kinds.${tip.kind}.threshold`, {
                  count: tip.threshold,
                })}
              </Text>
            </Column>
          </Row>
          <Badge icon="storefront-outline" label={tip.storeName} />
        </Row>
        <RichText {...sentence} variant={isPhone ? 'body' : 'bodyLarge'} />
        <ComparisonBars bars={bars} formatValue={formatBarValue} />
      </CardSection>
      <CardSection gap={0} style={styles.footer}>
        {statistics.map(statistic => (
          <Statistic key={statistic.label} {...statistic} />
        ))}
        <TextLink
          icon="chevron-right"
          label={link.label}
          style={styles.link}
          onPress={link.open}
        />
      </CardSection>
    </Card>
  );
}
