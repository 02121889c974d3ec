import {EmptyState} from '../../components/EmptyState';
import {ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

/** Replaces the whole app after a render error, so it uses no navigation. */
export function RecoveryScreen({onRestart}: {onRestart(): void}) {
  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          message="Sidelight couldn't show this screen. Everything you saved is safe."
          action={{title: 'Back to Home', variant: 'filled', onPress: onRestart}}
        />
      </ScreenBody>
    </ScreenFrame>
  );
}
