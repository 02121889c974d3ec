import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type WallpaperState = {
  colors: string[] | null;
};

export interface Spec extends TurboModule {
  getState(): Promise<WallpaperState>;
  readonly onChanged: CodegenTypes.EventEmitter<WallpaperState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightWallpaper');
