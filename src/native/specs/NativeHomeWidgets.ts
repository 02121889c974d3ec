import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type HomeWidgetsState = {widgetCount: number; canPinWidget: boolean; canRequestTile: boolean};

export interface Spec extends TurboModule {
  getState(): Promise<HomeWidgetsState>;
  /** Takes a `HomeWidgetContent` as JSON, the form in which Kotlin stores it. */
  setContent(contentJson: string): Promise<void>;
  requestPinWidget(kind: string): Promise<void>;
  requestAddTile(): Promise<'added' | 'alreadyAdded' | 'declined'>;
  readonly onChanged: CodegenTypes.EventEmitter<HomeWidgetsState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightHomeWidgets');
