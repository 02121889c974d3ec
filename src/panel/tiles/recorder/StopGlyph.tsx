import {View} from 'react-native';
import {usePanelStyle} from '../../PanelStyleContext';

/** A filled square: Feather's outlined one reads as a checkbox. */
export function StopGlyph({shapeSize}: {shapeSize: number}) {
  const backgroundColor = usePanelStyle().palette.onAccent;
  const size = Math.round(shapeSize * 0.3);
  return (
    <View
      style={{width: size, height: size, margin: size / 8, borderRadius: size / 4, backgroundColor}}
    />
  );
}
