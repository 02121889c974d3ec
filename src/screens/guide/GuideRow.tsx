import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {useDevice} from '../../device/DeviceContext';
import {findMakerGuide} from '../../domain/makerGuides';

export function GuideRow() {
  const navigation = useNavigation();
  const {steps} = findMakerGuide(useDevice().info);

  return (
    <Row
      icon="battery-charging"
      title="Keep Sidelight running"
      subtitle={`${steps.length} steps, about a minute`}
      hasChevron
      onPress={() => navigation.navigate('Guide')}
    />
  );
}
