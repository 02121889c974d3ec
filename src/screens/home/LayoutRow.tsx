import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {describeLayout} from '../../domain/layoutEditing/describeLayout';
import {useData} from '../../services/hooks';

export function LayoutRow() {
  const navigation = useNavigation();
  const layout = useData(data => data.layout);

  return (
    <Row
      icon="grid"
      title="Layout"
      subtitle={describeLayout(layout)}
      hasChevron
      onPress={() => navigation.navigate('LayoutEditor')}
    />
  );
}
