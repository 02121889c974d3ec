import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type OverlayState = {
  isServiceRunning: boolean;
  panelPhase: 'closed' | 'open' | 'closing';
  isWindowBlurEnabled: boolean;
};

type HandleOptions = {
  side: string;
  heightDp: number;
  positionPct: number;
  opacityPct: number;
  edgeInsetDp: number;
  tapToOpen: boolean;
  cornerSwipe: boolean;
};

type PanelBounds = {x: number; y: number; width: number; height: number};

export interface Spec extends TurboModule {
  readonly onChanged: CodegenTypes.EventEmitter<OverlayState>;
  getState(): Promise<OverlayState>;
  startService(): Promise<OverlayState>;
  stopService(): Promise<OverlayState>;
  configureHandle(options: HandleOptions): Promise<void>;
  setHandleHidden(isHidden: boolean): Promise<void>;
  openPanel(): Promise<OverlayState>;
  closePanel(): Promise<OverlayState>;
  finishClose(): Promise<void>;
  setPanelBounds(bounds: PanelBounds): Promise<void>;
  setWindowBlur(radiusDp: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightOverlay');
