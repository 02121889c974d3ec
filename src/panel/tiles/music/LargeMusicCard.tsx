import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {getCardWidth} from '../../panelMetrics';
import {usePanelStyle} from '../../PanelStyleContext';
import {getCardTitleVariant} from '../tileLabels';
import {ArtworkCard} from './ArtworkCard';
import {ExpandButton} from './ExpandButton';
import {PlaybackControls} from './PlaybackControls';
import {SeekBar} from './SeekBar';
import {SessionSwitch} from './SessionSwitch';
import {TrackText} from './TrackText';
import type {MusicPlayer} from './useMusicPlayer';

/** The 2×2 tile: three rows of targets, for the artwork, the seek bar and the buttons. */
export function LargeMusicCard({player}: {player: MusicPlayer}) {
  const {metrics} = usePanelStyle();
  const {cardPadding, shapeSize, isCompact} = metrics;
  return (
    <ArtworkCard artworkUri={player.session.artworkUri} style={styles.card}>
      <View style={styles.header}>
        <ExpandButton
          player={player}
          artworkSize={Math.round(shapeSize * 0.88)}
          style={{paddingTop: cardPadding, paddingLeft: cardPadding}}
        />
        <SessionSwitch
          player={player}
          style={[
            styles.sessionSwitch,
            {paddingTop: cardPadding + 1, paddingRight: cardPadding + 1},
          ]}
        />
      </View>
      <View style={[styles.body, {paddingHorizontal: cardPadding}]}>
        <TrackText player={player} titleVariant={getCardTitleVariant(isCompact)} />
        <SeekBar player={player} height={4} />
      </View>
      <PlaybackControls
        player={player}
        playSize={36}
        maxButtonCount={Math.floor(getCardWidth(metrics) / MIN_TOUCH_SIZE)}
      />
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  header: {flexDirection: 'row', gap: 4},
  sessionSwitch: {flex: 1, alignItems: 'flex-end'},
  body: {flex: 1, justifyContent: 'flex-end', gap: 7},
});
