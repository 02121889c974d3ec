import {memo} from 'react';
import {Circle, G, Rect} from 'react-native-svg';
import {PHONE} from './phoneGeometry';

const ICON_SIZE = 50;
const ICON_XS = [50, 120, 190, 260];
const ICON_YS = [330, 410, 490, 634];

/** A home screen in outline, in the coordinates of `PHONE`. */
export const LauncherArt = memo(function Launcher() {
  return (
    <G fill="#FFFFFF">
      <Rect x={30} y={16} width={44} height={12} rx={6} opacity={0.7} />
      <Rect x={300} y={16} width={30} height={12} rx={6} opacity={0.7} />
      <Circle cx={PHONE.width / 2} cy={22} r={10} fill="#000000" />
      <Rect x={50} y={90} width={260} height={120} rx={30} opacity={0.14} />
      <Rect x={74} y={118} width={110} height={32} rx={12} opacity={0.4} />
      <Rect x={74} y={166} width={160} height={14} rx={7} opacity={0.25} />
      {ICON_YS.flatMap(y =>
        ICON_XS.map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={ICON_SIZE}
            height={ICON_SIZE}
            rx={17}
            opacity={0.2}
          />
        )),
      )}
      <Rect x={125} y={718} width={110} height={8} rx={4} opacity={0.7} />
    </G>
  );
});
