import {useEffect} from 'react';
import {AccessibilityInfo, Animated, StyleSheet} from 'react-native';
import type {Notice} from '../../services/notice';
import {MIN_TOUCH_SIZE} from '../../theme/dimensions';
import {usePanelStyle} from '../PanelStyleContext';
import {PanelPressable} from '../parts/PanelPressable';
import {PanelText} from '../parts/PanelText';
import {usePanelActions} from '../usePanelActions';
import {useEntrance} from './useEntrance';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
const INSET = 6;

interface NoticeBannerProps {
  notice: Notice;
  onDismiss(): void;
}

/** Covers the panel's header, so that it hides no tile. */
export function NoticeBanner({notice, onDismiss}: NoticeBannerProps) {
  const {theme, palette} = usePanelStyle();
  const {report} = usePanelActions();
  const entrance = useEntrance(-16);
  const {message, action} = notice;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  useEffect(() => {
    const timer = setTimeout(onDismiss, notice.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, onDismiss]);

  const surface = {
    backgroundColor: palette.accent,
    borderRadius: Math.max(theme.cornerRadius - INSET, 2),
  };
  return (
    <Animated.View style={[styles.banner, surface, entrance]}>
      <PanelPressable label={message} onPress={onDismiss} style={styles.message}>
        <PanelText role="alert" variant="label" numberOfLines={4} color={palette.onAccent}>
          {message}
        </PanelText>
      </PanelPressable>
      {action && (
        <PanelPressable
          label={action.label}
          onPress={() => {
            onDismiss();
            report(action.run());
          }}
          style={styles.action}
        >
          <PanelText variant="title" color={palette.onAccent} style={styles.actionLabel}>
            {action.label}
          </PanelText>
        </PanelPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    right: INSET,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: {flex: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8},
  action: {minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: 16},
  actionLabel: {fontWeight: '700'},
});
