import {useStore} from 'zustand';
import {useData, useRuntime} from '../../services/hooks';
import {getProStatus, type ProStatus} from '../../services/pro/proPurchase';

export function useProStatus(): ProStatus {
  const isPro = useData(({settings}) => settings.isPro);
  const ownership = useStore(useRuntime().purchaseStore, state => state.ownership);
  return getProStatus(isPro, ownership);
}
