import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {useData} from '../../services/hooks';
import {describeHandle} from '../handle/handleLabels';

export function HandleRow() {
  const navigation = useNavigation();
  const subtitle = useData(({handle}) => describeHandle(handle));

  return (
    <Row
      icon="sidebar"
      title="Handle"
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('Handle')}
    />
  );
}
