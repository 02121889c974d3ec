import {useMemo} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {createSetupCheck, type SetupCheck} from '../../domain/setupCheck';
import {useData, useDeviceState} from '../../services/hooks';

/** Null until the grants have been read. */
export function useSetupCheck(): SetupCheck | null {
  const {apiLevel} = useDevice().info;
  const data = useData(allData => allData);
  const grants = useDeviceState(({permissions}) => permissions);

  return useMemo(
    () => (grants ? createSetupCheck(data, grants, apiLevel) : null),
    [apiLevel, data, grants],
  );
}
