import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSnackbarController} from './SnackbarContext';

interface SnackbarAnchorProps extends Omit<ViewProps, 'onLayout'> {
  /** False while another screen covers this one. */
  isActive?: boolean;
  /** The height of what lies between this view and the bottom of the window. */
  bottomOffset?: number;
  /** The width of what lies between this view's screen and the left of the window. */
  leftOffset?: number;
}

/** A view at the bottom of the window that the snackbar stays above. */
export function SnackbarAnchor({
  isActive = true,
  bottomOffset = 0,
  leftOffset = 0,
  ...viewProps
}: SnackbarAnchorProps) {
  const {addClearance} = useSnackbarController();
  const [height, setHeight] = useState(0);
  const bottom = height + bottomOffset;

  useEffect(
    () => (isActive ? addClearance({bottom, left: leftOffset}) : undefined),
    [addClearance, bottom, isActive, leftOffset],
  );

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
