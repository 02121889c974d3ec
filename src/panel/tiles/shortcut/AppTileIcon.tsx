import {Image} from 'react-native';
import {usePanelStyle} from '../../PanelStyleContext';
import {SHAPE_RADIUS_RATIOS} from '../../parts/IconShape';

/** Android masks an icon in the launcher's shape, so it sits inside the theme's shape. */
const ICON_SCALE = 0.74;

export function AppTileIcon({uri, shapeSize}: {uri: string; shapeSize: number}) {
  const {tileShape} = usePanelStyle().theme;
  const size = Math.round(shapeSize * ICON_SCALE);
  const borderRadius = size * SHAPE_RADIUS_RATIOS[tileShape];
  return (
    <Image source={{uri}} fadeDuration={0} style={{width: size, height: size, borderRadius}} />
  );
}
