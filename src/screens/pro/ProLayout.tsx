import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {GUTTER, SPACING} from '../../theme/dimensions';
import {ScreenBody} from '../shared/ScreenBody';
import {StackScreen} from '../shared/StackScreen';

const TITLE = 'Sidelight Pro';

/** At font scale 1: the smallest showcase, the benefits and a notice all fit without scrolling. */
const MIN_HEIGHT_FOR_SHOWCASE_FIRST = 780;

interface ProLayoutProps {
  hasColumns: boolean;
  headline: ReactNode;
  showcase: ReactNode;
  benefits: ReactNode;
  notice: ReactNode;
  buttons: ReactNode;
}

/** Keeps the benefits, the notice and the buttons in view. The other parts give up their space. */
export function ProLayout({
  hasColumns,
  headline,
  showcase,
  benefits,
  notice,
  buttons,
}: ProLayoutProps) {
  const {fontScale} = useWindowDimensions();
  const isShowcaseFirst = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_SHOWCASE_FIRST * fontScale;

  if (hasColumns) {
    return (
      <StackScreen title={TITLE} isScrollable={false}>
        <View style={styles.columns}>
          <ScreenBody>{showcase}</ScreenBody>
          <View style={styles.offerColumn}>
            <ScreenBody>
              <View style={styles.offer}>
                {!notice && headline}
                {benefits}
              </View>
            </ScreenBody>
            <View style={styles.checkout}>
              {notice}
              {buttons}
            </View>
          </View>
        </View>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={TITLE}
      footer={
        <>
          {notice}
          {buttons}
        </>
      }
    >
      {headline}
      {isShowcaseFirst && showcase}
      {benefits}
      {!isShowcaseFirst && showcase}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  offerColumn: {flex: 1},
  offer: {gap: SPACING.sm},
  checkout: {gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs},
});
