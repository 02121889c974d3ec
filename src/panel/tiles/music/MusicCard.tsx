import {StyleSheet, View} from 'react-native';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {useTileSettings} from '../useTileSettings';
import {Artwork} from './Artwork';
import {ArtworkCard} from './ArtworkCard';
import {PlaybackControls} from './PlaybackControls';
import {SeekBar} from './SeekBar';
import {SessionSwitch} from './SessionSwitch';
import type {MusicPlayer} from './useMusicPlayer';

interface MusicCardProps {
  player: MusicPlayer;
  isLarge: boolean;
  onExpand(): void;
}

export function MusicCard({player, isLarge, onExpand}: MusicCardProps) {
  const {cardPadding, rowHeight} = usePanelStyle().metrics;
  const openSettings = useTileSettings('music');
  const {session, title, artist} = player;
  const expandProps = {
    label: `Music, ${title}, ${artist}`,
    onPress: onExpand,
    onLongPress: openSettings,
  };
  const trackText = (
    <View aria-hidden style={[styles.trackText, !isLarge && styles.fill]}>
      <PanelText variant={isLarge ? 'title' : 'label'} style={styles.title}>
        {title}
      </PanelText>
      <PanelText variant={isLarge ? 'body' : 'caption'} isSecondary>
        {artist}
      </PanelText>
    </View>
  );

  return (
    <ArtworkCard artworkUri={session.artworkUri} style={styles.card}>
      {isLarge ? (
        <View style={[styles.largeBody, {padding: cardPadding}]}>
          <View style={styles.header}>
            <PanelPressable {...expandProps}>
              <Artwork uri={session.artworkUri} size={Math.round(rowHeight * 0.6)} />
            </PanelPressable>
            <SessionSwitch player={player} />
          </View>
          {trackText}
          <View>
            <SeekBar player={player} height={4} />
          </View>
        </View>
      ) : (
        <PanelPressable
          {...expandProps}
          style={[styles.wideBody, {paddingHorizontal: cardPadding}]}
        >
          <Artwork uri={session.artworkUri} size={32} />
          {trackText}
        </PanelPressable>
      )}
      <PlaybackControls player={player} playSize={isLarge ? 36 : 28} />
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  largeBody: {flex: 1, justifyContent: 'space-between', marginBottom: -12},
  wideBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 6,
    marginBottom: -6,
  },
  header: {zIndex: 2, flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  trackText: {paddingHorizontal: 1},
  fill: {flex: 1},
  title: {fontWeight: '600'},
});
