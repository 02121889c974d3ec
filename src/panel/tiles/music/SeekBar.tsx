import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useSliderValue} from '../../../components/useSliderValue';
import {formatDuration} from '../../../domain/duration';
import {getProgress} from '../../../services/tiles/music';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelSlider} from '../../parts/PanelSlider';
import {PanelText} from '../../parts/PanelText';
import {SliderTrack} from '../../parts/SliderTrack';
import {useTickingEpochMs} from '../../useTickingEpochMs';
import type {MusicPlayer} from './useMusicPlayer';

/** How long the bar shows a seek that the player has not confirmed. A player may ignore one. */
const SEEK_TIMEOUT_MS = 1_500;
/** The slider allocates an entry per step on each render, so it counts fractions, not seconds. */
const STEP_COUNT = 400;

/** The upper half of its target lies over the text above it, which takes no touch. */
export function SeekBar({player, height}: {player: MusicPlayer; height: number}) {
  const {palette} = usePanelStyle();
  const {session} = player;
  const epochMs = useTickingEpochMs(session.isPlaying && session.durationMs !== null);
  const progress = getProgress(session, epochMs);
  const stepMs = (progress?.durationMs ?? STEP_COUNT) / STEP_COUNT;
  const [seek, setSeek] = useState<{step: number; session: typeof session} | null>(null);
  const step = seek?.session === session ? seek.step : (progress?.positionMs ?? 0) / stepMs;
  const slider = useSliderValue({
    value: step,
    onChange() {},
    onCommit(finalStep) {
      setSeek({step: finalStep, session});
      player.seekTo(Math.round(finalStep * stepMs));
    },
  });

  useEffect(() => {
    const timer = seek ? setTimeout(() => setSeek(null), SEEK_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [seek]);

  const overhang = (MIN_TOUCH_SIZE - height) / 2;
  const frame = {height: MIN_TOUCH_SIZE, paddingTop: overhang, marginTop: -overhang};
  if (!progress) {
    return (
      <View style={[styles.live, frame]}>
        <Icon name="radio" size={13} color={palette.secondaryText} />
        <PanelText variant="label" isSecondary>
          Live
        </PanelText>
      </View>
    );
  }

  const positionText = formatDuration(Math.round(slider.value * stepMs));
  const durationText = formatDuration(progress.durationMs);
  const track = <SliderTrack fraction={slider.value / STEP_COUNT} height={height} />;
  return (
    <View style={frame}>
      {session.canSeek ? (
        <PanelSlider
          {...slider}
          label="Track position"
          valueText={`${positionText} of ${durationText}`}
          min={0}
          max={STEP_COUNT}
          trackHeight={height}
        >
          {track}
        </PanelSlider>
      ) : (
        track
      )}
      <View aria-hidden={session.canSeek} style={styles.times}>
        <PanelText variant="caption" isSecondary isTabular>
          {positionText}
        </PanelText>
        <PanelText variant="caption" isSecondary isTabular>
          {durationText}
        </PanelText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  live: {flexDirection: 'row', alignItems: 'center', gap: 5},
  times: {flexDirection: 'row', justifyContent: 'space-between', marginTop: 3},
});
