import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/common';
import { colors, tones } from '@/theme';
import { AREA_TYPE_DEFINITIONS } from '@/utils/areas';
import styles from './styles';

const MIN_LABEL_SIZE = { width: 44, height: 22 };

function AreaOutline({ name, type, box, labelBox }) {
  const { foreground } = tones[AREA_TYPE_DEFINITIONS[type].tone];
  const hasLabel =
    labelBox.width >= MIN_LABEL_SIZE.width &&
    labelBox.height >= MIN_LABEL_SIZE.height;
  return (
    <>
      <View
        testID="area-outline"
        style={[styles.outline, box, { borderColor: colors[foreground] }]}
      >
        <View
          style={[styles.outlineFill, { backgroundColor: colors[foreground] }]}
        />
      </View>
      {hasLabel && (
        <View style={[styles.labelBox, labelBox]}>
          <View style={styles.label}>
            <Text
              variant="micro"
              weight="medium"
              color={foreground}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {name}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

export default memo(AreaOutline, isEqual);
