import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSnackbarController} from './SnackbarContext';

interface SnackbarAnchorProps extends Omit<ViewProps, 'onLayout'> {
  /** False while another screen covers this one. */
  isActive?: boolean;
  /** The height of what lies between this view and the bottom of the window. */
  bottomOffset?: number;
}

/** A view at the bottom of the window that the snackbar stays above. */
export function SnackbarAnchor({
  isActive = true,
  bottomOffset = 0,
  ...viewProps
}: SnackbarAnchorProps) {
  const {addClearance} = useSnackbarController();
  const [height, setHeight] = useState(0);
  const clearance = height + bottomOffset;

  useEffect(
    () => (isActive ? addClearance(clearance) : undefined),
    [addClearance, clearance, isActive],
  );

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
