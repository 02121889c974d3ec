import {formatDuration} from '../../../domain/duration';
import type {TileSize} from '../../../domain/layout';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {stopRecording} from '../../../services/recorder/recorderActions';
import {usePanelActions} from '../../usePanelActions';
import {useTickingEpochMs} from '../../useTickingEpochMs';
import {ButtonTile} from '../ButtonTile';
import {useTileStatus} from '../useTileStatus';
import {AUDIO_OPTIONS} from './audioOptions';
import {RecorderSheet} from './RecorderSheet';
import {StopGlyph} from './StopGlyph';
import {useRecorderConfig} from './useRecorderConfig';

export function RecorderTile({size}: {size: TileSize}) {
  const runtime = useRuntime();
  const {report, showSheet} = usePanelActions();
  const status = useTileStatus('recorder');
  const {phase, startedAtEpochMs} = useDeviceState(({recorder}) => ({
    phase: recorder?.phase ?? 'idle',
    startedAtEpochMs: recorder?.startedAtEpochMs ?? null,
  }));
  const nowEpochMs = useTickingEpochMs(startedAtEpochMs !== null);
  const {resolution, audio} = useRecorderConfig();

  if (phase === 'idle') {
    const statusText = {
      '1x1': '',
      '2x1': resolution,
      '2x2': `${resolution} · ${AUDIO_OPTIONS[audio].summary}`,
    }[size];
    return (
      <ButtonTile
        status={{...status, statusText}}
        size={size}
        onPress={() => showSheet(<RecorderSheet />)}
      />
    );
  }

  const stop = () => report(stopRecording(runtime));
  if (phase === 'saving') {
    return (
      <ButtonTile
        status={{...status, icon: 'download', isActive: true, statusText: 'Saving'}}
        size={size}
        onPress={stop}
      />
    );
  }

  const statusText = startedAtEpochMs === null ? '' : formatDuration(nowEpochMs - startedAtEpochMs);
  return (
    <ButtonTile
      status={{...status, isActive: true, statusText}}
      size={size}
      renderIcon={shapeSize => <StopGlyph shapeSize={shapeSize} />}
      label={size === '2x2' ? 'Stop recording' : 'Stop'}
      onPress={stop}
    />
  );
}
