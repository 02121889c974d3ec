import {useEffect, useEffectEvent} from 'react';
import type {QrCameraProps} from '../../../src/device/views';
import type {FakeQrCodes} from '../modules/qrCodes';
import {Gradient} from './Gradient';

const VIEWFINDER_COLORS = ['#3A4048', '#14171B'];

export function createQrCamera(openCamera: FakeQrCodes['openCamera']) {
  return function QrCamera({isActive, onCode, onError, style}: QrCameraProps) {
    const reportCode = useEffectEvent(onCode);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (isActive) {
        return openCamera({onCode: text => reportCode(text), onError: () => reportError()});
      }
    }, [isActive]);

    return <Gradient colors={VIEWFINDER_COLORS} style={style} />;
  };
}
