import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {useDevice} from '../../device/DeviceContext';
import {findMakerGuide, GENERIC_GUIDE} from '../../domain/makerGuides';

export function GuideLink() {
  const navigation = useNavigation();
  const guide = findMakerGuide(useDevice().info);

  return (
    <RowGroup title={guide === GENERIC_GUIDE ? 'On your phone' : `On your ${guide.name} phone`}>
      <Row
        icon="battery-charging"
        title="Keep Sidelight running"
        subtitle={`${guide.steps.length} steps, about a minute`}
        hasChevron
        onPress={() => navigation.navigate('Guide')}
      />
    </RowGroup>
  );
}
