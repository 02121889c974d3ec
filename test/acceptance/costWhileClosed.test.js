import {render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {getTile, openPanel, press, queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';

const MINUTE_MS = 60_000;

function closePanel(phone) {
  return runAndSettle(() => phone.screen.pressBack(), 1_000);
}

/** Music plays, and the panel has been opened and closed once. */
async function renderClosedPanel() {
  const {phone, runtime} = await startPhone({
    isReady: true,
    setUp: ({media}) => media.startPlayback(),
  });
  const onRender = jest.fn();
  await render(
    <Profiler id="panel" onRender={onRender}>
      <PanelRoot runtime={runtime} />
    </Profiler>,
  );
  await runAndSettle(() => phone.screen.pressHome());
  await openPanel(phone);
  await closePanel(phone);
  onRender.mockClear();
  phone.clearCalls();
  return {phone, runtime, onRender};
}

async function passHour(phone) {
  for (let minute = 10; minute <= 60; minute += 10) {
    await runAndSettle(() => {
      phone.clock.advanceMinutes(10);
      phone.media.startPlayback({title: `Track ${minute}`});
    }, 10 * MINUTE_MS);
  }
}

describe('a closed panel', () => {
  test('does not render in an hour of music', async () => {
    const {phone, onRender} = await renderClosedPanel();

    await passHour(phone);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('does not call the device in an hour of music', async () => {
    const {phone} = await renderClosedPanel();

    await passHour(phone);

    expect(phone.getCalls()).toEqual([]);
  });

  test('has no timer while music plays', async () => {
    await renderClosedPanel();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('has no timer while a recording runs', async () => {
    const {phone} = await renderClosedPanel();
    phone.prompts.queueAnswer('captureConsent', true);
    await runAndSettle(() =>
      phone.device.recorder.start({audio: 'none', resolution: '720p', countdownSec: 0}),
    );
    await openPanel(phone);

    await closePanel(phone);

    expect(phone.recorder.getState().phase).toBe('recording');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('opening the panel', () => {
  test('waits for no device call', async () => {
    const {phone, runtime} = await renderClosedPanel();
    Object.keys(runtime.mirrors).forEach(name => phone.faults.hold(name, 'getState'));

    await runAndSettle(() => phone.overlay.swipeHandle(), 0);

    expect(queryPanel()).not.toBeNull();
  });

  test('shows what changed while it was closed', async () => {
    const {phone} = await renderClosedPanel();
    await passHour(phone);

    await openPanel(phone);

    expect(getTile('Music')).toHaveAccessibleName(/Track 60/);
  });

  test('makes a toggle wait for the refresh before it writes', async () => {
    const {phone} = await renderClosedPanel();
    const resumeReads = phone.faults.hold('display', 'getState');
    await openPanel(phone);
    await press(getTile('Auto-rotate'));
    const earlyWrites = phone.getCalls('display', 'setAutoRotate');

    await runAndSettle(resumeReads);

    expect(earlyWrites).toHaveLength(0);
    expect(phone.getCalls('display', 'setAutoRotate')).toHaveLength(1);
  });

  test('adds no listener, however often', async () => {
    const {phone} = await renderClosedPanel();
    const listenerCount = phone.getListenerCount();

    for (let cycle = 0; cycle < 10; cycle++) {
      await openPanel(phone);
      await closePanel(phone);
    }

    expect(phone.getListenerCount()).toBe(listenerCount);
  });
});
