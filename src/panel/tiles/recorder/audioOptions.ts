import type {IconName} from '../../../domain/icon';
import type {RecorderAudio} from '../../../domain/recorder';

export const AUDIO_OPTIONS: Record<RecorderAudio, {text: string; icon: IconName; summary: string}> =
  {
    none: {text: 'None', icon: 'volume-x', summary: 'No sound'},
    mic: {text: 'Mic', icon: 'mic', summary: 'Microphone'},
    device: {text: 'Device', icon: 'smartphone', summary: 'Device audio'},
    both: {text: 'Both', icon: 'layers', summary: 'Mic and device'},
  };
