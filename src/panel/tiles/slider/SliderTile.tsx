import {StyleSheet, View} from 'react-native';
import type {TileSize} from '../../../domain/layout';
import type {SliderKey} from '../../../domain/tileKeys';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {getCardWidth} from '../../panelMetrics';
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

/** A narrower card leaves the Auto switch to its sheet. */
const MIN_CARD_WIDTH_FOR_AUTO = 136;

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

  const {rowHeight, textScale, cardPadding, isCompact} = style.metrics;
  const isLarge = size === '2x2';
  const trackHeight = Math.round(isLarge ? rowHeight * 0.66 : rowHeight - 24 - 30 * textScale);
  const badge = getBadge(status);
  const hasAutoSwitch =
    tileKey === 'brightness' && canWrite && getCardWidth(style.metrics) >= MIN_CARD_WIDTH_FOR_AUTO;
  // The switch's target includes the card's padding.
  const autoWidth = MIN_TOUCH_SIZE - cardPadding;
  return (
    <View style={[getCardStyle(style), styles.card, !isLarge && styles.wideCard]}>
      <PanelPressable
        label={describeTile(inputProps.label, inputProps.valueText, badge)}
        onPress={revealSlider}
        onLongPress={openSettings}
        rippleColor={style.palette.track}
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
      <PanelSlider
        {...inputProps}
        trackHeight={trackHeight}
        style={hasAutoSwitch && !isLarge && {marginRight: autoWidth + 5}}
      >
        <SliderTrack fraction={fraction} height={trackHeight} icon={status.icon} />
      </PanelSlider>
      <View aria-hidden style={styles.caption}>
        <TileBadge badge={badge} />
      </View>
      {hasAutoSwitch && (
        <AutoBrightnessSwitch
          width={autoWidth}
          height={isLarge ? autoWidth : trackHeight}
          style={[
            styles.auto,
            isLarge
              ? {paddingTop: cardPadding}
              : [styles.autoBesideTrack, {top: (rowHeight - MIN_TOUCH_SIZE) / 2}],
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The clip rounds the ripple.
  card: {justifyContent: 'space-between', overflow: 'hidden'},
  wideCard: {paddingTop: 8, paddingBottom: 7},
  caption: {pointerEvents: 'none', paddingHorizontal: 2},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2},
  largeHeader: {paddingTop: 2},
  title: {flexShrink: 1},
  auto: {position: 'absolute', top: 0, right: 0},
  // The track lies a little below the card's middle, since the title is higher than the badge.
  autoBesideTrack: {justifyContent: 'center', paddingTop: 5},
});
