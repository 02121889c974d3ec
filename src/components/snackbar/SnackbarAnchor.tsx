import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSnackbarController} from './SnackbarContext';

interface SnackbarAnchorProps extends Omit<ViewProps, 'onLayout'> {
  /** False while another screen covers this one. */
  isActive?: boolean;
}

/** A view at the bottom of the window that the snackbar stays above. */
export function SnackbarAnchor({isActive = true, ...viewProps}: SnackbarAnchorProps) {
  const {addClearance} = useSnackbarController();
  const [height, setHeight] = useState(0);

  useEffect(() => (isActive ? addClearance(height) : undefined), [addClearance, height, isActive]);

  return <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
