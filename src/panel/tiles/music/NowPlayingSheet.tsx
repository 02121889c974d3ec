import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelSheet} from '../../parts/PanelSheet';
import {PanelText} from '../../parts/PanelText';
import {Artwork} from './Artwork';
import {ArtworkCard} from './ArtworkCard';
import {PlaybackControls} from './PlaybackControls';
import {SeekBar} from './SeekBar';
import {SessionSwitch} from './SessionSwitch';
import {useMusicPlayer} from './useMusicPlayer';

/** The full player, which the tile opens at every size. */
export function NowPlayingSheet() {
  const isShortWindow = useIsShortWindow();
  const player = useMusicPlayer();
  if (!player) {
    return (
      <PanelSheet title="Nothing playing">
        <PanelText variant="body" isSecondary numberOfLines={2}>
          Start music in any app to control it here.
        </PanelText>
      </PanelSheet>
    );
  }
  const {session, title, artist} = player;
  const trackText = (
    <View accessible style={isShortWindow && styles.besideArtwork}>
      <PanelText variant="value" numberOfLines={isShortWindow ? 1 : 2}>
        {title}
      </PanelText>
      <PanelText variant="title" isSecondary style={styles.artist}>
        {artist}
      </PanelText>
    </View>
  );
  return (
    <PanelSheet title="Now playing">
      <ArtworkCard artworkUri={session.artworkUri} style={styles.card}>
        <View style={styles.header}>
          <PanelPressable label={`Open ${session.appName}`} onPress={player.openApp}>
            <Artwork uri={session.artworkUri} size={isShortWindow ? 64 : 112} />
          </PanelPressable>
          {isShortWindow && trackText}
          <SessionSwitch player={player} />
        </View>
        {!isShortWindow && trackText}
        <View>
          <SeekBar player={player} height={6} />
          <PlaybackControls player={player} playSize={56} />
        </View>
      </ArtworkCard>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16, padding: 16},
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  besideArtwork: {flex: 3, alignSelf: 'center'},
  artist: {marginTop: 2, fontWeight: '400'},
});
