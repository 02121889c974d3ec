import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelSheet} from '../../parts/PanelSheet';
import {PanelText} from '../../parts/PanelText';
import {Artwork} from './Artwork';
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
  return (
    <PanelSheet title="Now playing">
      <View style={styles.header}>
        <PanelPressable label={`Open ${session.appName}`} onPress={player.openApp}>
          <Artwork uri={session.artworkUri} size={isShortWindow ? 88 : 112} />
        </PanelPressable>
        <View style={styles.details}>
          <View accessible>
            <PanelText variant="heading" numberOfLines={isShortWindow ? 1 : 2}>
              {title}
            </PanelText>
            <PanelText variant="title" isSecondary style={styles.artist}>
              {artist}
            </PanelText>
          </View>
          <SessionSwitch player={player} style={styles.sessionSwitch} />
        </View>
      </View>
      <SeekBar player={player} height={6} />
      <PlaybackControls player={player} playSize={56} />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: 14, marginBottom: 22},
  details: {flex: 1, justifyContent: 'space-between', paddingTop: 2},
  artist: {marginTop: 2, fontWeight: '400'},
  sessionSwitch: {alignItems: 'flex-start', justifyContent: 'flex-end'},
});
