import {StyleSheet, View} from 'react-native';
import {PanelText} from '../../parts/PanelText';
import type {MusicPlayer} from './useMusicPlayer';

interface TrackTextProps {
  player: MusicPlayer;
  titleVariant: 'title' | 'label';
  artistVariant?: 'body' | 'caption';
}

/** A card's title and artist. TalkBack reads them from the `ExpandButton`. */
export function TrackText({player, titleVariant, artistVariant = 'body'}: TrackTextProps) {
  return (
    <View aria-hidden style={styles.text}>
      <PanelText variant={titleVariant} style={styles.title}>
        {player.title}
      </PanelText>
      <PanelText variant={artistVariant} isSecondary>
        {player.artist}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: 1},
  title: {fontWeight: '600'},
});
