import {useStore} from 'zustand';
import {useRuntime} from '../../services/hooks';

export function useHasAlarmFailed(): boolean {
  return useStore(useRuntime().alarmStore, ({status}) => status === 'failed');
}
