import type {LayoutChangeEvent} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {ignoreFailure} from '../../services/ignoreFailure';

/** Returns the `onLayout` of the window's direct child, outside which a tap closes the panel. */
export function useReportBounds(): (event: LayoutChangeEvent) => void {
  const {overlay} = useDevice();
  return ({nativeEvent}) => {
    const {x, y, width, height} = nativeEvent.layout;
    ignoreFailure(overlay.setPanelBounds({x, y, width, height}));
  };
}
