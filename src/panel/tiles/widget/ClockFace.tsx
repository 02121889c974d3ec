import Svg, {Circle, Line} from 'react-native-svg';
import {usePanelStyle} from '../../PanelStyleContext';

const HOUR_ANGLES = Array.from({length: 12}, (_, hour) => hour * 30);

/** An analog clock for `timeOfDay` (`HH:mm`). */
export function ClockFace({timeOfDay, size}: {timeOfDay: string; size: number}) {
  const {palette} = usePanelStyle();
  const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);

  function renderRadius(angle: number, [from, to]: [number, number], color: string, width: number) {
    return (
      <Line
        key={`${angle}-${to}`}
        y1={-from}
        y2={-to}
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        transform={`rotate(${angle})`}
      />
    );
  }

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={palette.track} />
      {HOUR_ANGLES.map(angle =>
        renderRadius(angle, [angle % 90 === 0 ? 38 : 42, 44], palette.secondaryText, 1.6),
      )}
      {renderRadius((hour + minute / 60) * 30, [0, 23], palette.text, 4.5)}
      {renderRadius(minute * 6, [0, 34], palette.accent, 3)}
      <Circle r={4} fill={palette.accent} />
    </Svg>
  );
}
