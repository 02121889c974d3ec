import {StyleSheet, View} from 'react-native';
import type {TileSize} from '../../../domain/layout';
import type {SliderKey} from '../../../domain/tileKeys';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelSlider} from '../../parts/PanelSlider';
import {PanelText} from '../../parts/PanelText';
import {SliderTrack} from '../../parts/SliderTrack';
import {getCardStyle} from '../../parts/surfaceStyles';
import {getBadge, TileBadge} from '../../parts/TileBadge';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {describeTile, getCardTitleVariant, getShortLabel} from '../tileLabels';
import {useTileSettings} from '../useTileSettings';
import {AutoBrightnessSwitch} from './AutoBrightnessSwitch';
import {SliderSheet} from './SliderSheet';
import {useSlider} from './useSlider';

export function SliderTile({tileKey, size}: {tileKey: SliderKey; size: TileSize}) {
  const style = usePanelStyle();
  const {showSheet} = usePanelActions();
  const openSettings = useTileSettings(tileKey);
  const {status, canWrite, inputProps, fraction} = useSlider(tileKey);

  function revealSlider() {
    if (canWrite) {
      showSheet(<SliderSheet tileKey={tileKey} />);
    } else {
      inputProps.onCommit(inputProps.value);
    }
  }

  if (size === '1x1') {
    return <ButtonTile status={status} size={size} onPress={revealSlider} />;
  }

  const {rowHeight, textScale, isCompact} = style.metrics;
  const isLarge = size === '2x2';
  const trackHeight = Math.round(isLarge ? rowHeight * 0.66 : rowHeight - 24 - 30 * textScale);
  const badge = getBadge(status);
  const hasAutoSwitch = tileKey === 'brightness' && canWrite;
  return (
    <View style={[getCardStyle(style), styles.card, !isLarge && styles.wideCard]}>
      <PanelPressable
        label={describeTile(inputProps.label, inputProps.valueText, badge)}
        onPress={revealSlider}
        onLongPress={openSettings}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={[styles.caption, isLarge ? styles.largeHeader : styles.row]}>
        <PanelText variant={getCardTitleVariant(isCompact)} style={styles.title}>
          {getShortLabel(tileKey)}
        </PanelText>
        <PanelText variant={isLarge ? 'display' : 'label'} isSecondary={!isLarge} isTabular>
          {inputProps.valueText}
        </PanelText>
      </View>
      <PanelSlider {...inputProps} trackHeight={trackHeight}>
        <SliderTrack fraction={fraction} height={trackHeight} icon={status.icon} />
      </PanelSlider>
      <View aria-hidden style={styles.caption}>
        <TileBadge badge={badge} />
      </View>
      {hasAutoSwitch && <AutoBrightnessSwitch isSmall />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'space-between'},
  wideCard: {paddingTop: 8, paddingBottom: 7},
  caption: {pointerEvents: 'none', paddingHorizontal: 2},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2},
  largeHeader: {paddingTop: 2},
  title: {flexShrink: 1},
});
