import {useMemo} from 'react';
import {listProfiles, type Profile} from '../../domain/profile';
import {useData} from '../../services/hooks';

export function useProfiles(): Profile[] {
  const storedProfiles = useData(({profiles}) => profiles);
  return useMemo(() => listProfiles(storedProfiles), [storedProfiles]);
}
