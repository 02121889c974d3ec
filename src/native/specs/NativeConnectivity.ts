import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type RadioStatus = 'on' | 'off' | 'unknown' | 'unsupported';

type ConnectivityState = {
  wifi: RadioStatus;
  mobile_data: RadioStatus;
  bluetooth: RadioStatus;
  nfc: RadioStatus;
  location: RadioStatus;
  hotspot: RadioStatus;
};

export interface Spec extends TurboModule {
  getState(): Promise<ConnectivityState>;
  setEnabled(radio: string, isOn: boolean): Promise<ConnectivityState>;
  readonly onChanged: CodegenTypes.EventEmitter<ConnectivityState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightConnectivity');
