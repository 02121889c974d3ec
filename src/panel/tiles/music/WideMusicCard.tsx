import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {getCardWidth} from '../../panelMetrics';
import {usePanelStyle} from '../../PanelStyleContext';
import {ArtworkCard} from './ArtworkCard';
import {ExpandButton} from './ExpandButton';
import {PlaybackControls} from './PlaybackControls';
import {TrackText} from './TrackText';
import type {MusicPlayer} from './useMusicPlayer';

const SHAPE_SIZE = 32;

/** The 2×1 tile. It is high enough for one row of targets: the artwork and the buttons. */
export function WideMusicCard({player}: {player: MusicPlayer}) {
  const {metrics} = usePanelStyle();
  const {cardPadding} = metrics;
  const buttonCount = Math.min(Math.floor(getCardWidth(metrics) / MIN_TOUCH_SIZE) - 1, 3);
  return (
    <ArtworkCard artworkUri={player.session.artworkUri} style={styles.card}>
      <View style={[styles.text, {paddingHorizontal: cardPadding}]}>
        <TrackText player={player} titleVariant="label" artistVariant="caption" />
      </View>
      <View style={styles.row}>
        <ExpandButton
          player={player}
          artworkSize={SHAPE_SIZE}
          style={[styles.artwork, {paddingLeft: cardPadding}]}
        />
        <View style={{width: buttonCount * MIN_TOUCH_SIZE}}>
          <PlaybackControls player={player} playSize={SHAPE_SIZE} maxButtonCount={buttonCount} />
        </View>
      </View>
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  text: {flex: 1, justifyContent: 'flex-end', marginBottom: -3},
  row: {flexDirection: 'row'},
  artwork: {flex: 1, justifyContent: 'center', alignItems: 'flex-start'},
});
