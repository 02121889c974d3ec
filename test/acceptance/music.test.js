import {screen} from '@testing-library/react-native';
import {
  createLayout,
  dragSlider,
  getSlider,
  getTile,
  openPanel,
  press,
  renderPanel,
} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

const RADIO = {packageName: 'com.example.radio', appName: 'Radio', title: 'Morning Show'};

function renderPlaying(fields = {}, options = {}) {
  const session = {positionMs: 60_000, durationMs: 200_000, ...fields};
  return renderPanel({setUp: ({media}) => media.startPlayback(session), ...options});
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe('a playing track', () => {
  test('shows its artwork, title and artist', async () => {
    const {phone} = await renderPlaying();
    const [{artworkUri, title, artist}] = phone.media.getSessions();

    expect(screen.getByTestId('artwork').props.source).toEqual({uri: artworkUri});
    expect(getTile('Music')).toHaveAccessibleName(`Music, ${title}, ${artist}`);
  });

  test('next advances the track', async () => {
    const {phone} = await renderPlaying();

    await press(getButton('Next track'));

    expect(getTile('Music')).toHaveAccessibleName(new RegExp(phone.media.getPlaylist()[1].title));
  });

  test('a seek moves the position, with one command on release', async () => {
    const {phone} = await renderPlaying({isPlaying: false});

    await dragSlider('Track position', 200, 300);

    expect(phone.getCalls('media', 'seekTo')).toHaveLength(1);
    expect(phone.media.getSessions()[0].positionMs).toBe(150_000);
    expect(getSlider('Track position')).toHaveAccessibilityValue({text: '2:30 of 3:20'});
  });

  test('pause stops it and becomes play', async () => {
    const {phone} = await renderPlaying();

    await press(getButton('Pause'));

    expect(phone.media.getSessions()[0].isPlaying).toBe(false);
    expect(getButton('Play')).toBeOnTheScreen();
  });
});

test('the position advances without a device call', async () => {
  const {phone} = await renderPlaying();
  phone.clearCalls();

  await runAndSettle(undefined, 30_000);

  expect(getSlider('Track position')).toHaveAccessibilityValue({text: '1:31 of 3:20'});
  expect(phone.getCalls()).toEqual([]);
});

test('a seek that the player ignores returns to the real position', async () => {
  const {phone} = await renderPlaying({isPlaying: false});
  phone.media.setIgnoringCommands(true);

  await dragSlider('Track position', 300);
  await runAndSettle(undefined, 2_000);

  expect(getSlider('Track position')).toHaveAccessibilityValue({text: '1:00 of 3:20'});
});

test('nothing about a track is stored', async () => {
  const {phone} = await renderPlaying();
  const writeCount = phone.keyValueStore.getWriteCount();

  await press(getButton('Next track'));
  await dragSlider('Track position', 100);

  expect(phone.keyValueStore.getWriteCount()).toBe(writeCount);
});

test('without a session the tile says "Nothing playing"', async () => {
  await renderPanel();

  expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
});

test('without notification access the tile is locked and opens the explanation', async () => {
  const {phone} = await renderPanel({
    setUp: ({permissions}) => permissions.revoke('notificationAccess'),
  });
  expect(getTile('Music')).toHaveAccessibleName('Music, Needs access');

  await press(getTile('Music'));

  expect(phone.getCalls('appWindow', 'open')[0].args).toEqual(['permission:notificationAccess']);
});

test('artwork that arrives late replaces the placeholder', async () => {
  const {phone} = await renderPlaying({artworkUri: null});
  expect(screen.queryByTestId('artwork')).toBeNull();

  await runAndSettle(() =>
    phone.media.updateSession('com.example.tunes', {artworkUri: 'content://artwork/1'}),
  );

  expect(screen.getByTestId('artwork')).toBeOnTheScreen();
});

test('a live stream has no seek bar', async () => {
  await renderPlaying({durationMs: null});

  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.queryByRole('slider', {name: 'Track position'})).toBeNull();
});

test('an action that the player lacks is disabled', async () => {
  await renderPlaying({canSkipPrevious: false});

  expect(getButton('Previous track')).toBeDisabled();
  expect(getButton('Next track')).toBeEnabled();
});

test('the 1×1 tile opens the full player', async () => {
  await renderPlaying({}, {data: {layout: createLayout(['music', {size: '1x1'}])}});

  await press(getTile('Music'));

  expect(getSlider('Track position')).toBeOnTheScreen();
});

test('the 2×1 tile leaves Previous to the full player', async () => {
  await renderPlaying({}, {data: {layout: createLayout(['music', {size: '2x1'}])}});
  expect(screen.queryByRole('button', {name: 'Previous track'})).toBeNull();

  await press(getTile('Music'));

  expect(getButton('Previous track')).toBeEnabled();
});

describe('with several sessions', () => {
  function renderSessions(radioFields) {
    return renderPanel({
      setUp({media}) {
        media.startPlayback({title: 'Playing track'});
        media.startPlayback({...RADIO, ...radioFields});
      },
    });
  }

  test('the playing one wins over a paused one with a higher priority', async () => {
    await renderSessions({isPlaying: false});

    expect(getTile('Music')).toHaveAccessibleName(/Playing track/);
  });

  test('the user can switch to another', async () => {
    await renderSessions({isPlaying: false});

    await press(getButton('Switch to Radio'));

    expect(getTile('Music')).toHaveAccessibleName(/Morning Show/);
  });

  test('a paused session stays until the panel closes', async () => {
    const {phone} = await renderSessions({isPlaying: true});

    await press(getButton('Pause'));
    expect(getTile('Music')).toHaveAccessibleName(/Morning Show/);
    await runAndSettle(() => phone.screen.pressBack());
    await openPanel(phone);

    expect(getTile('Music')).toHaveAccessibleName(/Playing track/);
  });
});
