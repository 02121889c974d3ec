import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {usePanelStyle} from '../../PanelStyleContext';
import {CountdownDigit} from './CountdownDigit';

const SIZE = 156;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 7;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Measured between the centers of the round caps. */
const SEGMENT_GAP = STROKE_WIDTH + 6;

/** A ring with one segment a second, around the number of seconds left. */
export function CountdownDial({remainingSec, totalSec}: {remainingSec: number; totalSec: number}) {
  const {palette} = usePanelStyle();
  const segmentLength = CIRCUMFERENCE / totalSec - SEGMENT_GAP;
  const getStartAngle = (index: number) =>
    360 * (index / totalSec + SEGMENT_GAP / 2 / CIRCUMFERENCE) - 90;
  return (
    <View style={styles.dial}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({length: totalSec}, (_, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={index < totalSec - remainingSec ? palette.track : palette.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[segmentLength, CIRCUMFERENCE]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <CountdownDigit key={remainingSec} value={remainingSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
});
