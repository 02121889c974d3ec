import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../theme/ColorsContext';

interface ScreenFrameProps {
  /** The tab rail already covers the left inset. */
  isBesideRail?: boolean;
  children: ReactNode;
}

/** Fills the window and keeps `children` clear of the status bar and side cutouts. */
export function ScreenFrame({isBesideRail = false, children}: ScreenFrameProps) {
  const colors = useColors();
  const {top, left, right} = useSafeAreaInsets();
  const paddingLeft = isBesideRail ? 0 : left;

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
