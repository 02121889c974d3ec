import {useEffect, useEffectEvent, useState} from 'react';
import {useDeviceState, useRuntime} from '../../services/hooks';
import {useRequestPermission} from '../permission/useRequestPermission';

export type CameraAccess = 'pending' | 'noCamera' | 'denied' | 'granted';

/** On mount, asks for the camera permission if the phone has a camera. */
export function useCameraAccess(): CameraAccess {
  const {qrCodes} = useRuntime().device;
  const requestPermission = useRequestPermission();
  const isGranted = useDeviceState(({permissions}) => permissions?.camera ?? false);
  const [hasCamera, setHasCamera] = useState<boolean>();
  const [hasAsked, setHasAsked] = useState(false);

  const handleLookup = useEffectEvent(async (isPresent: boolean) => {
    setHasCamera(isPresent);
    if (isPresent) {
      await requestPermission('camera');
      setHasAsked(true);
    }
  });

  useEffect(() => {
    let isMounted = true;
    qrCodes
      .hasCamera()
      // If the lookup fails, the camera view reports its own error.
      .catch(() => true)
      .then(isPresent => {
        if (isMounted) {
          handleLookup(isPresent);
        }
      });
    return () => {
      isMounted = false;
    };
  }, [qrCodes]);

  if (hasCamera === false) {
    return 'noCamera';
  }
  if (hasCamera && isGranted) {
    return 'granted';
  }
  return hasAsked ? 'denied' : 'pending';
}
