import {useDeviceState} from '../../../services/hooks';

export function useIsCountingDown(): boolean {
  return useDeviceState(({recorder}) => recorder?.phase === 'countdown');
}
