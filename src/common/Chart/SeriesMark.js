import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { MARK_STYLES } from './markStyles';

export default function SeriesMark({ mark }) {
  const markStyle = MARK_STYLES[mark];
  if (mark === 'ring') {
    return (
      <Svg width={12} height={12}>
        <Circle cx={6} cy={6} {...markStyle} />
      </Svg>
    );
  }
  return markStyle.fill === 'none' ? (
    <Svg width={20} height={12}>
      <Line x1={1} x2={19} y1={6} y2={6} {...markStyle} />
    </Svg>
  ) : (
    <Svg width={12} height={12}>
      <Rect x={0.5} y={0.5} width={11} height={11} rx={3} {...markStyle} />
    </Svg>
  );
}
