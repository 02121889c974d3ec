import {useEffect, useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useOnAppResume} from '../shared/useOnAppResume';

type PriceResult = {status: 'loading' | 'error'} | {status: 'ready'; text: string};

export type Price = PriceResult & {reload(): void};

/** Play's localized price. A failed load is repeated when the user returns to the app. */
export function usePrice(): Price {
  const {billing} = useDevice();
  const [result, setResult] = useState<PriceResult>({status: 'loading'});
  const isLoading = result.status === 'loading';
  const reload = () => setResult({status: 'loading'});

  useEffect(() => {
    if (isLoading) {
      billing.getPrice().then(
        text => setResult({status: 'ready', text}),
        () => setResult({status: 'error'}),
      );
    }
  }, [billing, isLoading]);

  useOnAppResume(() => result.status === 'error' && reload());

  return {...result, reload};
}
