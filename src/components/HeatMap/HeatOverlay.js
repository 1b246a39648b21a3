import { useMemo } from 'react';
import { View } from 'react-native';
import { stackAreas } from '../FloorPlan/planLayout';
import AreaButton from './AreaButton';
import HeatFills from './HeatFills';
import styles from './styles';

export default function HeatOverlay({
  image,
  planBox,
  areas,
  selectedId,
  hasNames,
  onSelect,
}) {
  const stackedAreas = useMemo(() => stackAreas(areas), [areas]);
  const { width, height } = planBox;
  return (
    <View style={[styles.plan, planBox]}>
      {image}
      <HeatFills stackedAreas={stackedAreas} width={width} height={height} />
      {stackedAreas.map(area => (
        <AreaButton
          key={area.id}
          area={area}
          planWidth={width}
          planHeight={height}
          hasName={hasNames}
          isSelected={area.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
