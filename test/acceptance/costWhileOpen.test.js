import {render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {DEFAULT_LAYOUT} from '../../src/domain/defaultLayout';
import {PanelStyleProvider} from '../../src/panel/PanelStyleContext';
import {createPanelUiStore, PanelUiContext} from '../../src/panel/panelUiStore';
import {PlacedTile} from '../../src/panel/PlacedTile';
import {getActiveTheme} from '../../src/services/activeTheme';
import {RuntimeProvider} from '../../src/services/RuntimeProvider';
import {dragSlider, moveSlider, openPanel, press} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';

/** The default layout's tiles in an open panel. `renderedKeys` collects those that render later. */
async function renderProfiledTiles({isPlaying = false} = {}) {
  const setUp = ({media}) => media.startPlayback({isPlaying});
  const {phone, runtime} = await startPhone({isReady: true, setUp});
  const renderedKeys = new Set();
  await openPanel(phone);
  await render(
    <RuntimeProvider runtime={runtime}>
      <PanelUiContext value={createPanelUiStore()}>
        <PanelStyleProvider theme={getActiveTheme(runtime)} grid={DEFAULT_LAYOUT} width={336}>
          {DEFAULT_LAYOUT.tiles.map(tile => (
            <Profiler key={tile.id} id={tile.key} onRender={key => renderedKeys.add(key)}>
              <PlacedTile tile={tile} />
            </Profiler>
          ))}
        </PanelStyleProvider>
      </PanelUiContext>
    </RuntimeProvider>,
  );
  await runAndSettle();
  renderedKeys.clear();
  return {phone, renderedKeys};
}

test('a tap renders only its tile', async () => {
  const {renderedKeys} = await renderProfiledTiles();

  await press(screen.getByRole('button', {name: /^Auto-rotate,/}));

  expect([...renderedKeys]).toEqual(['rotation']);
});

test('a drag renders only its slider', async () => {
  const {renderedKeys} = await renderProfiledTiles();

  await dragSlider('Media volume', 3, 9, 12);

  expect([...renderedKeys]).toEqual(['volume_media']);
});

test('music progress renders only the music card', async () => {
  const {renderedKeys} = await renderProfiledTiles({isPlaying: true});

  await runAndSettle(undefined, 5_000);

  expect([...renderedKeys]).toEqual(['music']);
});

test('a drag writes nothing to storage before the release', async () => {
  const {phone} = await renderProfiledTiles();
  const writeCount = phone.keyValueStore.getWriteCount();

  await moveSlider('Media volume', 3, 9, 12);

  expect(phone.keyValueStore.getWriteCount()).toBe(writeCount);
});
