import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {useActiveTheme} from '../../services/activeTheme';

export function ThemeRow() {
  const navigation = useNavigation();
  const {name} = useActiveTheme();

  return (
    <Row
      icon="droplet"
      title="Theme"
      subtitle={name}
      hasChevron
      onPress={() => navigation.navigate('Tabs', {screen: 'Themes'})}
    />
  );
}
