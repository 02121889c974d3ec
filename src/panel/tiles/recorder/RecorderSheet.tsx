import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {
  COUNTDOWN_OPTIONS_SEC,
  RECORDER_AUDIO_OPTIONS,
  RECORDER_RESOLUTIONS,
  type RecorderConfig,
} from '../../../domain/recorder';
import {resolveAudio} from '../../../domain/recordingRules';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import {useRuntime} from '../../../services/hooks';
import {changeRecorderConfig, startRecording} from '../../../services/recorder/recorderActions';
import {PanelButton} from '../../parts/PanelButton';
import {PanelSheet} from '../../parts/PanelSheet';
import {usePanelActions} from '../../usePanelActions';
import {AUDIO_OPTIONS} from './audioOptions';
import {OptionGroup} from './OptionGroup';
import {useRecorderConfig} from './useRecorderConfig';

const RESOLUTION_OPTIONS = RECORDER_RESOLUTIONS.map(value => ({value, text: value}));

const COUNTDOWN_OPTIONS = COUNTDOWN_OPTIONS_SEC.map(value =>
  value === 0
    ? {value, text: 'Off', label: 'No countdown'}
    : {value, text: `${value} s`, label: `${value} seconds`},
);

export function RecorderSheet() {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const config = useRecorderConfig();
  const isShortWindow = useIsShortWindow();
  const isStarting = useRef(false);
  const audioOptions = RECORDER_AUDIO_OPTIONS.map(value => {
    const {text, icon, summary} = AUDIO_OPTIONS[value];
    const isUnsupported = resolveAudio(value, config.isDeviceAudioSupported) !== value;
    return {value, text, icon, label: summary, isUnsupported};
  });

  function changeConfig(changes: Partial<RecorderConfig>) {
    report(changeRecorderConfig(runtime, changes));
  }

  function start() {
    if (!isStarting.current) {
      isStarting.current = true;
      report(startRecording(runtime).finally(() => (isStarting.current = false)));
    }
  }

  return (
    <PanelSheet title={TILE_CATALOG.recorder.label}>
      <View style={isShortWindow ? styles.denseGroups : styles.groups}>
        <OptionGroup
          label="Audio"
          options={audioOptions}
          value={config.audio}
          onChange={audio => changeConfig({audio})}
        />
        <OptionGroup
          label="Resolution"
          options={RESOLUTION_OPTIONS}
          value={config.resolution}
          onChange={resolution => changeConfig({resolution})}
        />
        <OptionGroup
          label="Countdown"
          options={COUNTDOWN_OPTIONS}
          value={config.countdownSec}
          onChange={countdownSec => changeConfig({countdownSec})}
        />
      </View>
      <PanelButton label="Start recording" isPrimary onPress={start} />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  groups: {gap: 14, marginBottom: 20},
  denseGroups: {gap: 6, marginBottom: 12},
});
