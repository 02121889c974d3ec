import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {formatFixCount, type SetupCheck} from '../../domain/setupCheck';
import {useData} from '../../services/hooks';
import {useColors} from '../../theme/ColorsContext';
import {useSetupCheck} from '../setupCheck/useSetupCheck';

function summarizeCheck(check: SetupCheck | null): string {
  if (!check) {
    return 'Permissions and battery';
  }
  const missingCount = check.missingKeys.length;
  return missingCount === 0 ? 'Everything you use is ready' : formatFixCount(missingCount);
}

export function SetupCheckRow() {
  const colors = useColors();
  const navigation = useNavigation();
  const hasCompletedSetup = useData(({settings}) => settings.hasCompletedSetup);
  const fullCheck = useSetupCheck();
  // A fresh install has no grants, and that is no fault to report.
  const check = hasCompletedSetup ? fullCheck : null;
  const hasProblem = Boolean(check?.missingKeys.length);

  return (
    <Row
      icon={hasProblem ? 'alert-circle' : 'shield'}
      iconColor={hasProblem ? colors.warningIcon : undefined}
      title="Setup check"
      subtitle={summarizeCheck(check)}
      hasChevron
      onPress={() => navigation.navigate('SetupCheck')}
    />
  );
}
