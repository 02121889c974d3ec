import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
}
