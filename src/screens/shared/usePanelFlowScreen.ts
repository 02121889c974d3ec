import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {usePanelFlow} from './PanelFlowContext';

/** Makes the screen a panel flow that ends when the user leaves it. A new `launchId` restarts it. */
export function usePanelFlowScreen(launchId: string): void {
  const navigation = useNavigation();
  const {begin} = usePanelFlow();
  // A layout effect, so that Home loses its ad before the first frame of the transition.
  useLayoutEffect(
    () => navigation.addListener('beforeRemove', begin()),
    [navigation, begin, launchId],
  );
}
