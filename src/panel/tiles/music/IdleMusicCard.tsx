import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import type {TileStatus} from '../../../services/tiles/tileStatus';
import {DISABLED_OPACITY} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {SliderTrack} from '../../parts/SliderTrack';
import {getCardStyle} from '../../parts/surfaceStyles';
import {getBadge, TileBadge} from '../../parts/TileBadge';
import {describeTile} from '../tileLabels';
import {useTileSettings} from '../useTileSettings';
import {Artwork} from './Artwork';

const {label} = TILE_CATALOG.music;
const CONTROL_ICONS = ['skip-back', 'play', 'skip-forward'] as const;

/** The 2×2 tile without a session: one button, drawn as a player at rest. */
export function IdleMusicCard({status, onPress}: {status: TileStatus; onPress(): void}) {
  const style = usePanelStyle();
  const openSettings = useTileSettings('music');
  const badge = getBadge(status);
  return (
    <PanelPressable
      label={describeTile(label, status.statusText, badge)}
      onPress={onPress}
      onLongPress={openSettings}
      style={[getCardStyle(style), styles.card]}
    >
      <Artwork uri={null} size={Math.round(style.metrics.shapeSize * 0.88)} />
      <View style={styles.text}>
        <PanelText variant="title">{label}</PanelText>
        <PanelText variant="body" isSecondary>
          {status.needsPermission ? 'Tap to set up' : status.statusText}
        </PanelText>
        <TileBadge badge={badge} />
      </View>
      <SliderTrack fraction={0} height={4} />
      <View style={styles.controls}>
        {CONTROL_ICONS.map(name => (
          <Icon key={name} name={name} size={18} color={style.palette.text} />
        ))}
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'space-between'},
  text: {gap: 1, paddingHorizontal: 1},
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: 4,
    opacity: DISABLED_OPACITY,
  },
});
