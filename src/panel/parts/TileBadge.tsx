import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {Capability, TileMode} from '../../domain/capability';
import type {IconName} from '../../domain/icon';
import {usePanelStyle} from '../PanelStyleContext';
import {PanelText} from './PanelText';

export interface Badge {
  icon: IconName;
  text: string;
}

const MODE_BADGES: Record<TileMode, Badge> = {
  direct: {icon: 'zap', text: 'Direct'},
  system_panel: {icon: 'arrow-up-right', text: 'Opens panel'},
  unsupported: {icon: 'slash', text: 'Not supported'},
};

const LOCKED_BADGE: Badge = {icon: 'lock', text: 'Needs access'};

export function getBadge({mode, needsPermission}: Capability): Badge {
  return needsPermission ? LOCKED_BADGE : MODE_BADGES[mode];
}

export function TileBadge({badge}: {badge: Badge}) {
  const {palette, metrics} = usePanelStyle();
  const iconSize = (metrics.isCompact ? 11 : 8) * metrics.textScale;
  return (
    <View style={[styles.badge, {height: 13 * metrics.textScale}]}>
      <Icon name={badge.icon} size={iconSize} color={palette.secondaryText} />
      {!metrics.isCompact && (
        <PanelText variant="caption" isSecondary style={styles.text}>
          {badge.text}
        </PanelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 2},
  text: {fontWeight: '400', letterSpacing: -0.1},
});
