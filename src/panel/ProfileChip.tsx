import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {useHaptics} from '../components/useHaptics';
import type {Profile} from '../domain/profile';
import {useRuntime} from '../services/hooks';
import {pressProfileChip} from '../services/profiles/pressProfileChip';
import {MIN_TOUCH_SIZE} from '../theme/dimensions';
import {usePanelStyle} from './PanelStyleContext';
import {PanelPressable} from './parts/PanelPressable';
import {PanelText} from './parts/PanelText';
import {getControlStyle} from './parts/surfaceStyles';
import {usePanelActions} from './usePanelActions';

/** The panel width, per unit of text scale, at which the four built-in chips fit with icons. */
const MIN_WIDTH_FOR_ICONS = 296;

const PILL_HEIGHT = 36;
/** How far the target reaches above and below the pill. */
export const CHIP_TARGET_OVERHANG = (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2;

interface ProfileChipProps {
  profile: Profile;
  isActive: boolean;
  /** For a row that scrolls anyway, where no chip has to be squeezed. */
  isRoomy: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function ProfileChip({profile, isActive, isRoomy, onLayout}: ProfileChipProps) {
  const runtime = useRuntime();
  const style = usePanelStyle();
  const {report} = usePanelActions();
  const performHaptic = useHaptics();
  const {palette, metrics} = style;
  const color = isActive ? palette.onAccent : palette.text;
  const hasIcon = isRoomy || metrics.width >= MIN_WIDTH_FOR_ICONS * metrics.textScale;

  function applyProfile() {
    performHaptic('toggle');
    report(pressProfileChip(runtime, profile.id));
  }

  return (
    <PanelPressable
      label={`${profile.name} profile`}
      aria-selected={isActive}
      pressedScale={0.94}
      onPress={applyProfile}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.pill, isRoomy && styles.roomyPill, getControlStyle(style, isActive)]}>
        {hasIcon && (
          <View>
            <Icon name={profile.icon} size={13} color={color} />
          </View>
        )}
        <PanelText
          variant="label"
          color={color}
          style={[styles.name, isActive && styles.activeName]}
        >
          {profile.name}
        </PanelText>
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 160,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
  },
  roomyPill: {gap: 6, paddingHorizontal: 14},
  name: {flexShrink: 1},
  activeName: {fontWeight: '700'},
});
