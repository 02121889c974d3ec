import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDeviceState} from '../../services/hooks';
import {isAppShowing} from '../../store/deviceStore';
import {DARK_COLORS} from '../../theme/colors';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS} from '../../theme/dimensions';
import {useRequestPermission} from '../permission/useRequestPermission';
import {useActivityViews} from '../shared/ActivityViewsContext';
import {CameraMessage} from './CameraMessage';
import {useCameraAccess} from './useCameraAccess';
import {ViewfinderGuide} from './ViewfinderGuide';

interface QrViewfinderProps {
  /** Shown over the camera's picture. */
  hint: string;
  /** Releases the camera, for example while a result shows. */
  isPaused?: boolean;
  /** Called repeatedly while a code is in view. */
  onCode(text: string): void;
}

/**
 * The QR camera with its permission request and its denied, no-camera and error states. It fills
 * its parent, and holds the camera only while the Activity is resumed and the screen is focused.
 */
export function QrViewfinder({hint, isPaused = false, onCode}: QrViewfinderProps) {
  const colors = useColors();
  const {QrCamera} = useActivityViews();
  const requestPermission = useRequestPermission();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const isResumed = useDeviceState(isAppShowing);
  const [hasFailed, setHasFailed] = useState(false);

  if (access === 'granted' && !hasFailed) {
    const isActive = isFocused && isResumed && !isPaused;
    return (
      <View style={[styles.frame, {backgroundColor: DARK_COLORS.surface}]}>
        <QrCamera
          isActive={isActive}
          onCode={text => isActive && onCode(text)}
          onError={() => isActive && setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {!isPaused && <ViewfinderGuide hint={hint} />}
      </View>
    );
  }

  return (
    <View style={[styles.frame, {backgroundColor: colors.surface}]}>
      {access === 'noCamera' && (
        <CameraMessage
          icon="camera-off"
          title="No camera found"
          message="You can still scan a QR code from a picture."
        />
      )}
      {access === 'denied' && (
        <CameraMessage
          icon="lock"
          title="Camera access is off"
          message="Sidelight needs the camera to read a QR code in front of you."
          action={{
            title: 'Allow camera',
            variant: 'filled',
            onPress: () => requestPermission('camera'),
          }}
        />
      )}
      {access === 'granted' && (
        <CameraMessage
          icon="alert-triangle"
          title="The camera isn't available"
          message="Another app may be using it."
          action={{title: 'Try again', variant: 'filled', onPress: () => setHasFailed(false)}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', borderRadius: RADIUS.sheet},
});
