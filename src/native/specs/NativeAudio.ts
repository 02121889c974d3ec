import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type StreamVolume = {
  value: number;
  min: number;
  max: number;
};

type AudioState = {
  ringMode: 'ring' | 'vibrate' | 'silent';
  volumes: {
    media: StreamVolume;
    ring: StreamVolume;
    alarm: StreamVolume;
    notification: StreamVolume;
  };
  isVolumeFixed: boolean;
};

export interface Spec extends TurboModule {
  getState(): Promise<AudioState>;
  setVolume(stream: string, value: number): Promise<AudioState>;
  setRingMode(ringMode: string): Promise<AudioState>;
  readonly onChanged: CodegenTypes.EventEmitter<AudioState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightAudio');
