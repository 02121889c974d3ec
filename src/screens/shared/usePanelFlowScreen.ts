import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePanelFlow} from './PanelFlowContext';

/** Makes the screen a panel flow that ends when the user leaves it. A new `launchId` restarts it. */
export function usePanelFlowScreen(launchId: string): void {
  const navigation = useNavigation();
  const {begin} = usePanelFlow();
  useEffect(() => navigation.addListener('beforeRemove', begin()), [navigation, begin, launchId]);
}
