import { memo } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/common';
import { colors, heatScale } from '@/theme';
import { convertToBox } from '../FloorPlan/planLayout';
import styles from './styles';

const MIN_NAME_SIZE = { width: 48, height: 40 };
const MIN_RANK_SIZE = 18;

/** The next darker step separates an area from a parent of the same colour. */
function getBorderColor(fillColor) {
  return fillColor
    ? (heatScale[heatScale.indexOf(fillColor) + 1] ?? fillColor)
    : colors.borderStrong;
}

/** The name and value where they fit, else the area's rank in the list, else nothing. */
function AreaLabel({ area, size: { width, height }, hasName, isSelected }) {
  const textProps = {
    color: isSelected ? 'onNavy' : 'text',
    align: 'center',
    numberOfLines: 1,
    allowFontScaling: false,
  };
  if (
    hasName &&
    width >= MIN_NAME_SIZE.width &&
    height >= MIN_NAME_SIZE.height
  ) {
    return (
      <View
        style={[
          styles.label,
          width > 2 * MIN_NAME_SIZE.width && styles.wideLabel,
          isSelected && styles.selectedLabel,
        ]}
      >
        <Text {...textProps} variant="micro">
          {area.name}
        </Text>
        <Text {...textProps} variant="caption" weight="semiBold">
          {area.valueText}
        </Text>
      </View>
    );
  }
  return area.value !== null && Math.min(width, height) >= MIN_RANK_SIZE ? (
    <View style={[styles.rankLabel, isSelected && styles.selectedLabel]}>
      <Text {...textProps} variant="micro" weight="semiBold">
        {area.rank}
      </Text>
    </View>
  ) : null;
}

/** An area's outline and label on the plan. */
function AreaButton({
  area,
  planWidth,
  planHeight,
  hasName,
  isSelected,
  onSelect,
}) {
  const planSize = { width: planWidth, height: planHeight };
  const labelBox = convertToBox(area.labelRect, planSize);
  const borderColor = getBorderColor(area.color);
  return (
    <>
      <Touchable
        aria-label={`${area.name}, ${area.valueText}`}
        aria-selected={isSelected}
        style={[
          styles.areaButton,
          convertToBox(area.rect, planSize),
          isSelected ? styles.selectedAreaButton : { borderColor },
        ]}
        onPress={() => onSelect(area.id)}
      />
      <View aria-hidden style={[styles.labelBox, labelBox]}>
        <AreaLabel
          area={area}
          size={labelBox}
          hasName={hasName}
          isSelected={isSelected}
        />
      </View>
    </>
  );
}

export default memo(AreaButton);
