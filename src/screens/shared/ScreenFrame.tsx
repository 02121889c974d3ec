import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../theme/ColorsContext';

/** Fills the window and keeps `children` clear of the status bar and side cutouts. */
export function ScreenFrame({children}: {children: ReactNode}) {
  const colors = useColors();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
