import type {QrCodes} from '../../../src/device/QrCodes';
import type {QrCameraProps} from '../../../src/device/views';
import type {System} from '../system/createSystem';

type CameraListener = Pick<QrCameraProps, 'onCode' | 'onError'>;

export function createFakeQrCodes({gallery, publishChanges, events}: System) {
  const cameraListeners = new Set<CameraListener>();
  let hasCamera = true;

  /** Holds the camera, and so the flash, until the returned function is called. */
  function openCamera(listener: CameraListener) {
    cameraListeners.add(listener);
    publishChanges();
    return () => {
      cameraListeners.delete(listener);
      publishChanges();
    };
  }

  events.processKilled.subscribe(() => cameraListeners.clear());

  const module: QrCodes = {
    hasCamera: async () => hasCamera,
    async scanPicture() {
      const picture = await gallery.pickPicture();
      return picture && [...picture.qrCodes];
    },
  };

  const controls = {
    isCameraActive: () => cameraListeners.size > 0,
    /** One camera frame with this code in it. Only an active `QrCamera` sees it. */
    showCode: (text: string) => cameraListeners.forEach(listener => listener.onCode(text)),
    failCamera: () => cameraListeners.forEach(listener => listener.onError()),
    setHasCamera(value: boolean) {
      hasCamera = value;
    },
  };

  return {module, controls, openCamera};
}

export type FakeQrCodes = ReturnType<typeof createFakeQrCodes>;
