import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {SnackbarAnchor} from '../../components/snackbar/SnackbarAnchor';
import {Text} from '../../components/Text';
import {useBottomInset} from '../../components/useBottomInset';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface StackScreenProps extends ScreenBodyProps {
  title: string;
  /** Icon buttons at the end of the app bar. */
  actions?: ReactNode;
  /** Stays in view above the system bar and the keyboard; usually a `ButtonRow`. */
  footer?: ReactNode;
  /** Aligns the app bar with content in a centered column, as scrolling content is. */
  isCentered?: boolean;
}

export function StackScreen({
  title,
  actions,
  footer,
  isScrollable = true,
  isCentered = isScrollable,
  children,
}: StackScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();

  return (
    <ScreenFrame>
      <View style={[styles.appBar, isCentered && CONTENT_COLUMN]}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <ScreenBody isScrollable={isScrollable}>{children}</ScreenBody>
      <SnackbarAnchor isActive={isFocused} style={{paddingBottom: bottomInset}}>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </SnackbarAnchor>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  appBar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, paddingHorizontal: SPACING.xs},
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
