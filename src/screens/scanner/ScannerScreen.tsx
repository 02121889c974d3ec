import type {ScreenProps} from '../routes';
import {usePanelFlowScreen} from '../shared/usePanelFlowScreen';
import {Scanner} from './Scanner';

/** Each launch starts without the previous one's result. */
export function ScannerScreen({route: {params}}: ScreenProps<'Scanner'>) {
  usePanelFlowScreen(params.launchId);
  return <Scanner key={params.launchId} />;
}
