import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '@/common';
import { tones } from '@/theme';
import { EVENT_APPEARANCES } from '@/utils/events';
import styles from './styles';

const MERGED_APPEARANCE = { icon: 'calendar-star', tone: 'neutral' };

export default function EventMarker({
  marker: { events, left, width, hasLabel },
  axisY,
  onPress,
}) {
  const { t } = useTranslation();
  const [{ name, type }] = events;
  const isMerged = events.length > 1;
  const { icon, tone } = isMerged ? MERGED_APPEARANCE : EVENT_APPEARANCES[type];
  return (
    <Touchable
      aria-label={isMerged ? t('events.count', { count: events.length }) : name}
      style={[styles.target, { left, width, top: axisY }]}
      onPress={onPress}
    >
      <Row gap="xxs" style={[styles.pill, hasLabel && styles.labelledPill]}>
        <Icon name={icon} size={16} color={tones[tone].foreground} />
        {(isMerged || hasLabel) && (
          <Text
            variant="caption"
            weight="medium"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {isMerged ? events.length : name}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
