import {StyleSheet, View} from 'react-native';
import type {TileSize} from '../../../domain/layout';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import {useDeviceState} from '../../../services/hooks';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {getCardStyle} from '../../parts/surfaceStyles';
import {getBadge, TileBadge} from '../../parts/TileBadge';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {TileIcon} from '../TileIcon';
import {describeTile, getCardTitleVariant} from '../tileLabels';
import {useTileSettings} from '../useTileSettings';
import {useToggle} from '../useToggle';
import {FlashlightLevels} from './FlashlightLevels';
import {FlashlightSheet} from './FlashlightSheet';

const {label} = TILE_CATALOG.flashlight;

export function FlashlightTile({size}: {size: TileSize}) {
  const style = usePanelStyle();
  const {showSheet} = usePanelActions();
  const {status, toggle} = useToggle('flashlight');
  const openSettings = useTileSettings('flashlight');
  const {hasLevels, isAvailable} = useDeviceState(({torch}) => ({
    hasLevels: (torch?.maxLevel ?? 1) > 1,
    isAvailable: torch?.isAvailable,
  }));

  function toggleAndRevealLevels() {
    toggle();
    if (hasLevels && isAvailable && !status.isActive) {
      showSheet(<FlashlightSheet />);
    }
  }

  if (!hasLevels || size === '1x1') {
    return <ButtonTile status={status} size={size} onPress={toggleAndRevealLevels} />;
  }

  const {cardPadding, isCompact} = style.metrics;
  const badge = getBadge(status);
  const isLarge = size === '2x2';
  return (
    <View style={[getCardStyle(style), isLarge ? styles.large : styles.wide]}>
      <PanelPressable
        label={describeTile(label, status.statusText, badge)}
        onPress={toggle}
        onLongPress={openSettings}
        pressedScale={0.92}
        style={isLarge ? styles.largeButton : [styles.wideButton, {paddingLeft: cardPadding}]}
      >
        <TileIcon status={status} size={size} />
      </PanelPressable>
      <View
        style={isLarge ? styles.largeDetails : [styles.wideDetails, {marginRight: cardPadding}]}
      >
        <PanelText aria-hidden variant={isLarge ? 'heading' : getCardTitleVariant(isCompact)}>
          {label}
        </PanelText>
        <FlashlightLevels height={isLarge ? 32 : 16} />
        <View aria-hidden style={styles.footer}>
          <TileBadge badge={badge} />
          <PanelText variant="caption" isSecondary>
            {status.statusText}
          </PanelText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: {flexDirection: 'row', padding: 0},
  wideButton: {justifyContent: 'center', paddingRight: 8},
  wideDetails: {flex: 1, justifyContent: 'center', gap: 4},
  large: {justifyContent: 'space-between'},
  largeButton: {flex: 1},
  footer: {flexDirection: 'row', justifyContent: 'space-between'},
  largeDetails: {gap: 6},
});
