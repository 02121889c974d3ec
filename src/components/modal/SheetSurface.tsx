import {useState, type ReactNode} from 'react';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../theme/ColorsContext';
import {GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../../theme/dimensions';
import {BOTTOM_FADE_HEIGHT, BottomFade} from '../BottomFade';
import {SnackbarAnchor} from '../snackbar/SnackbarAnchor';
import {useBottomInset} from '../useBottomInset';
import {useIsKeyboardVisible} from '../useIsKeyboardVisible';
import {useIsShortWindow} from '../useIsShortWindow';
import {ModalTitle} from './ModalTitle';
import {useDragToDismiss} from './useDragToDismiss';

export interface SheetContentProps {
  title: string;
  /** For content that draws its own heading. `title` still names the sheet for TalkBack. */
  isTitleHidden?: boolean;
  /** Gives `children` the full height and no scroll view or gutter, for a list of their own. */
  isFullHeight?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Called for Back, a tap on the scrim and a drag down. */
  onClose(): void;
  children: ReactNode;
}

export function SheetSurface({
  title,
  isTitleHidden = false,
  isFullHeight = false,
  footer,
  onClose,
  children,
  progress,
}: SheetContentProps & {progress: Animated.Value}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHeaderCompact = useIsShortWindow() || isKeyboardVisible;
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(frame.height);
  const {dragOffset, panHandlers} = useDragToDismiss(onClose);
  const slideOffset = progress.interpolate({inputRange: [0, 1], outputRange: [height, 0]});

  return (
    <View
      style={[
        styles.container,
        {paddingTop: insets.top + SPACING.sm, paddingLeft: insets.left, paddingRight: insets.right},
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          {
            backgroundColor: colors.raised,
            transform: [{translateY: slideOffset}, {translateY: dragOffset}],
          },
        ]}
      >
        <View {...panHandlers} style={[styles.header, isHeaderCompact && styles.compactHeader]}>
          <View style={[styles.grip, {backgroundColor: colors.outline}]} />
          {!isTitleHidden && <ModalTitle title={title} numberOfLines={2} style={styles.title} />}
        </View>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {(!isFullHeight || Boolean(footer)) && <BottomFade />}
        <SnackbarAnchor style={{paddingBottom: bottomInset}}>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </SnackbarAnchor>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: {flex: 1},
  header: {alignItems: 'center', gap: SPACING.md, padding: GUTTER, paddingTop: 10},
  compactHeader: {gap: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.sm},
  grip: {width: 32, height: 4, borderRadius: RADIUS.pill, opacity: 0.6},
  title: {textAlign: 'center', userSelect: 'none'},
  scrollView: {flexGrow: 0},
  content: {gap: SPACING.lg, paddingHorizontal: GUTTER, paddingBottom: BOTTOM_FADE_HEIGHT},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
