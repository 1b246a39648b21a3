import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Row, Spacer, Text, TextLink, Touchable } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { tones } from '@/theme';
import { AREA_TYPE_DEFINITIONS } from '@/utils/areas';
import styles from './styles';
import { useEditorLayout } from './useEditorLayout';

const DEFAULT_RECT = { x: 0.4, y: 0.4, w: 0.2, h: 0.2 };
const ERROR_APPEARANCE = { icon: 'alert-circle', tone: 'negative' };

const AreaTile = memo(function AreaTile({
  area,
  isSelected,
  hasError,
  style,
  onSelect,
}) {
  const { t } = useTranslation();
  const { icon, tone } = hasError
    ? ERROR_APPEARANCE
    : AREA_TYPE_DEFINITIONS[area.type];
  const name = area.name.trim() || t('areaEditor.unnamed');
  const detail = t(
    hasError ? 'areaEditor.hasError' : `areas.types.${area.type}`,
  );
  return (
    <View style={[styles.tileCell, style]}>
      <Touchable
        role="radio"
        aria-label={`${name}, ${detail}`}
        aria-checked={isSelected}
        style={[styles.tile, isSelected && styles.selectedTile]}
        onPress={() => onSelect(area.id)}
      >
        <Icon name={icon} size={18} color={tones[tone].foreground} />
        <Text
          variant="caption"
          weight="medium"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}
          style={styles.shrink}
        >
          {name}
        </Text>
      </Touchable>
    </View>
  );
});

export default function AreaList({ draft, isReadOnly, onAdd }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isWide, isLandscape } = useEditorLayout();
  const { areas, errorsById, selectedArea, selectArea } = draft;

  return (
    <>
      <Row>
        <Text role="heading" variant="subheading">
          {t('areas.title')}
        </Text>
        <View>
          <Badge label={format.number(areas.length)} />
        </View>
        <Spacer />
        <TextLink
          icon="plus"
          label={t('areaEditor.add')}
          disabled={isReadOnly}
          onPress={() => onAdd(DEFAULT_RECT)}
        />
      </Row>
      {areas.length === 0 && (
        <Text color="textMuted">{t('areaEditor.noAreas')}</Text>
      )}
      <View
        role="radiogroup"
        aria-label={t('areas.title')}
        style={styles.tiles}
      >
        {areas.map(area => (
          <AreaTile
            key={area.id}
            area={area}
            isSelected={area === selectedArea}
            hasError={area.id in errorsById}
            style={
              isPhone || isWide || isLandscape
                ? styles.halfWidth
                : styles.quarterWidth
            }
            onSelect={selectArea}
          />
        ))}
      </View>
    </>
  );
}
