import {View} from 'react-native';
import {PressTarget, type PressTargetProps} from '../../components/PressTarget';
import {useIsPreview} from '../panelUiStore';

const LONG_PRESS_ACTIONS = [{name: 'longpress', label: 'Open settings'}];

/** A `PressTarget` in the overlay, and a plain view in a preview. */
export function PanelPressable(props: PressTargetProps) {
  if (useIsPreview()) {
    return <View style={props.style}>{props.children}</View>;
  }
  return (
    <PressTarget
      accessibilityActions={props.onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={props.onLongPress}
      {...props}
    />
  );
}
