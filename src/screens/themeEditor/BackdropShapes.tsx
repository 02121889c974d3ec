import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';

/** Stands in for the app behind the panel. Blur and transparency show only against sharp edges. */
export const BackdropShapes = memo(function Shapes() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G fill="#FFFFFF" fillOpacity={0.18}>
        <Circle cx={20} cy={32} r={15} />
        <Rect x={66} y={26} width={27} height={8} rx={4} />
        <Rect x={12} y={64} width={18} height={18} rx={6} />
        <Circle cx={79} cy={68} r={14} />
        <Circle cx={88} cy={57} r={6} />
        <Circle cx={9} cy={43} r={5} />
      </G>
    </Svg>
  );
});
