import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Countdown} from './Countdown';
import {useIsCountingDown} from './useIsCountingDown';

/** Shows the countdown in place of `children`, which stay mounted and so keep their page. */
export function CountdownSwitch({children}: {children: ReactNode}) {
  const isCountingDown = useIsCountingDown();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCountingDown}
        style={isCountingDown && styles.hidden}
      >
        {children}
      </View>
      {isCountingDown && <Countdown />}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
});
