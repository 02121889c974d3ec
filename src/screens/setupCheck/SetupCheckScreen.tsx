import {ActivityIndicator, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {useDeviceState, useRuntime} from '../../services/hooks';
import {useColors} from '../../theme/ColorsContext';
import {GuideLink} from '../guide/GuideLink';
import {StackScreen} from '../shared/StackScreen';
import {PermissionList} from './PermissionList';
import {useSetupCheck} from './useSetupCheck';

export function SetupCheckScreen() {
  const colors = useColors();
  const {mirrors} = useRuntime();
  const check = useSetupCheck();
  const hasReadFailed = useDeviceState(({errors}) => errors.permissions !== undefined);

  return (
    <StackScreen title="Setup check">
      {check && <PermissionList check={check} />}
      {!check && hasReadFailed && (
        <EmptyState
          icon="alert-circle"
          title="Couldn't check permissions"
          message="Android didn't say what is allowed."
          action={{title: 'Try again', variant: 'filled', onPress: mirrors.permissions.refresh}}
        />
      )}
      {!check && !hasReadFailed && (
        <ActivityIndicator
          aria-label="Checking permissions"
          size="large"
          color={colors.text}
          style={styles.spinner}
        />
      )}
      <GuideLink />
    </StackScreen>
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1}});
