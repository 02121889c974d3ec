import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {useHaptics} from '../components/useHaptics';
import type {Profile} from '../domain/profile';
import {useData, useRuntime} from '../services/hooks';
import {pressProfileChip} from '../services/profiles/pressProfileChip';
import {MIN_TOUCH_SIZE} from '../theme/dimensions';
import {usePanelStyle} from './PanelStyleContext';
import {PanelPressable} from './parts/PanelPressable';
import {PanelText} from './parts/PanelText';
import {getControlStyle} from './parts/surfaceStyles';
import {usePanelActions} from './usePanelActions';

/** The panel width, per unit of text scale, at which the four built-in chips fit with icons. */
const MIN_WIDTH_FOR_ICONS = 296;

export function ProfileChip({profile}: {profile: Profile}) {
  const runtime = useRuntime();
  const style = usePanelStyle();
  const {report} = usePanelActions();
  const performHaptic = useHaptics();
  const isActive = useData(({settings}) => settings.activeProfileId === profile.id);
  const {palette, metrics} = style;
  const color = isActive ? palette.onAccent : palette.text;
  const hasIcon = metrics.width >= MIN_WIDTH_FOR_ICONS * metrics.textScale;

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
      style={styles.target}
    >
      <View style={[styles.pill, getControlStyle(style, isActive)]}>
        {hasIcon && <Icon name={profile.icon} size={13} color={color} />}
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
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
  },
  name: {flexShrink: 1},
  activeName: {fontWeight: '700'},
});
