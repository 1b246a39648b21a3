import { area, curveMonotoneX } from 'd3-shape';
import { Path } from 'react-native-svg';
import { MARK_STYLES } from './markStyles';

/** Fills the space between the `lowerBound` and `upperBound` of each of `bounds`. */
export default function BandSeries({ bounds, getX, getY }) {
  const areaShape = area()
    .x((_bound, index) => getX(index))
    .y0(({ lowerBound }) => getY(lowerBound))
    .y1(({ upperBound }) => getY(upperBound))
    .curve(curveMonotoneX);
  return <Path d={areaShape(bounds)} {...MARK_STYLES.band} />;
}
