import {resolveAudio} from '../../../domain/recordingRules';
import {useData, useDeviceState} from '../../../services/hooks';

/** The stored choices, with the audio that this phone will really record. */
export function useRecorderConfig() {
  const config = useData(data => data.recorder);
  const isDeviceAudioSupported = useDeviceState(
    ({recorder}) => recorder?.isDeviceAudioSupported ?? true,
  );
  const audio = resolveAudio(config.audio, isDeviceAudioSupported);
  return {...config, audio, isDeviceAudioSupported};
}
