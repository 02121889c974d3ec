import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {listPremiumThemes} from '../../services/pro/premiumThemes';
import {useProStatus} from '../pro/useProStatus';

export function ProRow() {
  const navigation = useNavigation();
  const status = useProStatus();
  const subtitle = {
    notOwned: `${listPremiumThemes().length} more themes and no ads`,
    pending: 'Payment pending',
    unsaved: "Your purchase couldn't be saved",
    owned: 'Unlocked. Thank you!',
  }[status];

  return (
    <Row
      icon="star"
      title="Sidelight Pro"
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('Pro', {})}
    />
  );
}
