import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {getPreviewBackdrop} from '../../domain/themes/getPreviewBackdrop';
import {usePanelStyle} from '../../panel/PanelStyleContext';

/** Stands for the app behind a translucent panel. It fills its parent. */
export function Backdrop() {
  const {Gradient} = useDevice().views;
  const {theme} = usePanelStyle();
  return <Gradient colors={getPreviewBackdrop(theme)} style={StyleSheet.absoluteFill} />;
}
