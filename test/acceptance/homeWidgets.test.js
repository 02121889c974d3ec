import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';

const getCell = (phone, key) => phone.homeWidgets.getContent().cells.find(cell => cell.key === key);
const countPushes = phone => phone.getCalls('homeWidgets', 'setContent').length;

async function startWithWidget(options) {
  const session = await startPhone({isReady: true, ...options});
  await runAndSettle(() => session.phone.homeWidgets.addWidget('miniPanel'));
  await runAndSettle(session.phone.screen.pressHome);
  session.phone.clearCalls();
  return session;
}

async function startWithDeadProcess(options) {
  const session = await startWithWidget(options);
  await runAndSettle(session.phone.killProcess);
  return session;
}

describe('opening the panel from a dead process', () => {
  test.each([
    ['the system tile', 'tapTile'],
    ['the Open panel widget', 'tapOpenPanelWidget'],
  ])('%s opens it although the tap precedes JavaScript', async (_name, tapName) => {
    const {phone} = await startWithDeadProcess({preset: 'samsung-34'});

    await runAndSettle(phone.homeWidgets[tapName]);
    const {runtime} = await startPhone({phone});
    await render(<PanelRoot runtime={runtime} />);
    await runAndSettle();

    expect(queryPanel()).toBeOnTheScreen();
  });
});

describe('the mini panel', () => {
  test('shows the four toggles with short labels and their state', async () => {
    const {phone} = await startWithWidget({setUp: ({torch}) => torch.setEnabled(true)});

    expect(phone.homeWidgets.getContent().cells).toMatchObject([
      {label: 'Flashlight', statusText: 'On', isActive: true},
      {label: 'DND', statusText: 'Off', isActive: false},
      {label: 'Rotate', icon: 'rotate-cw'},
      {label: 'Sound', statusText: 'Ring', icon: 'bell'},
    ]);
  });

  test('follows a change made outside the app', async () => {
    const {phone} = await startWithWidget();

    await runAndSettle(() => phone.torch.setEnabled(true));

    expect(getCell(phone, 'flashlight').statusText).toBe('On');
  });

  test('takes the colors of a newly applied theme', async () => {
    const {phone, runtime} = await startWithWidget();
    const theme = BUILT_IN_THEMES.find(({style, premium}) => style === 'pastel' && !premium);

    await runAndSettle(() => runtime.dataStore.updateSettings({activeThemeId: theme.id}));

    expect(phone.homeWidgets.getContent().colors.accent).toBe(theme.accent);
  });

  test('shows the flashlight as off after a reboot', async () => {
    const {phone} = await startWithWidget({setUp: ({torch}) => torch.setEnabled(true)});

    await phone.reboot();

    expect(getCell(phone, 'flashlight').statusText).toBe('Off');
  });

  test('marks the flashlight on a phone without one', async () => {
    const {phone} = await startWithWidget({setUp: ({torch}) => torch.setSupported(false)});

    expect(getCell(phone, 'flashlight').statusText).toBe('Not supported');
  });

  test("a locked cell opens its permission's explanation", async () => {
    const {phone, runtime} = await startWithWidget({
      setUp: ({permissions}) => permissions.revoke('dndAccess'),
    });

    await phone.homeWidgets.tapMiniPanelCell('dnd');
    await render(<App runtime={runtime} activityViews={phone.activityViews} />);
    await runAndSettle();

    expect(screen.getByRole('heading', {name: 'Allow Do Not Disturb'})).toBeOnTheScreen();
  });
});

describe('a tap with the process dead', () => {
  test.each([
    ['flashlight', 'On', phone => phone.torch.getState().isOn],
    ['dnd', 'On', phone => phone.dnd.getState().isOn],
    ['ring_mode', 'Vibrate', phone => phone.audio.getState().ringMode === 'vibrate'],
  ])('switches %s and shows "%s" before the task ends', async (key, statusText, isSwitched) => {
    const {phone} = await startWithDeadProcess();

    await phone.homeWidgets.tapMiniPanelCell(key);

    expect(isSwitched(phone)).toBe(true);
    expect(getCell(phone, key).statusText).toBe(statusText);
  });

  test("toggles from the phone's state and not from the widget's stale one", async () => {
    const {phone} = await startWithDeadProcess();
    const {isAutoRotate} = phone.display.getState();
    await phone.device.display.setAutoRotate(!isAutoRotate);

    await phone.homeWidgets.tapMiniPanelCell('rotation');

    expect(phone.display.getState().isAutoRotate).toBe(isAutoRotate);
  });

  test('twice in a row ends in the first state', async () => {
    const {phone} = await startWithDeadProcess();

    await Promise.all([1, 2].map(() => phone.homeWidgets.tapMiniPanelCell('flashlight')));

    expect(phone.torch.getState().isOn).toBe(false);
    expect(getCell(phone, 'flashlight').statusText).toBe('Off');
  });

  test('locks the cell when its grant was revoked in the meantime', async () => {
    const {phone} = await startWithDeadProcess();
    phone.permissions.revoke('writeSettings');

    await phone.homeWidgets.tapMiniPanelCell('rotation');

    expect(getCell(phone, 'rotation')).toMatchObject({
      icon: 'lock',
      statusText: 'Needs access',
      launchTarget: 'permission:writeSettings',
    });
  });

  test.each([
    ['Camera in use', phone => phone.torch.setCameraBusy(true)],
    ['No response', phone => phone.faults.inject('torch', 'setEnabled', 'unavailable')],
    ['No response', phone => phone.faults.inject('torch', 'getState', 'unavailable')],
    ['Not allowed', phone => phone.faults.inject('torch', 'setEnabled', 'permission')],
  ])('that fails shows "%s" in its cell', async (statusText, causeFailure) => {
    const {phone} = await startWithDeadProcess();
    causeFailure(phone);

    await phone.homeWidgets.tapMiniPanelCell('flashlight');
    await runAndSettle();

    expect(getCell(phone, 'flashlight')).toMatchObject({statusText, isActive: false});
  });

  test("clears a failure's reason once its cause is gone", async () => {
    const {phone} = await startWithDeadProcess();
    phone.torch.setCameraBusy(true);
    await phone.homeWidgets.tapMiniPanelCell('flashlight');

    await runAndSettle(() => phone.torch.setCameraBusy(false));

    expect(getCell(phone, 'flashlight').statusText).toBe('Off');
  });
});

describe('sending the content', () => {
  test('never happens without a widget', async () => {
    const {phone} = await startPhone({isReady: true});

    await runAndSettle(() => phone.torch.setEnabled(true));
    await phone.reboot();

    expect(countPushes(phone)).toBe(0);
  });

  test('is skipped for a change that the widgets do not show', async () => {
    const {phone} = await startWithWidget();

    await runAndSettle(() => phone.permissions.revoke('camera'));

    expect(countPushes(phone)).toBe(0);
  });

  test('happens once when a process starts', async () => {
    const {phone} = await startWithDeadProcess();

    await startPhone({phone});

    expect(countPushes(phone)).toBe(1);
  });

  test('is repeated at the next refresh after it failed', async () => {
    const {phone} = await startWithWidget();
    const removeFault = phone.faults.inject('homeWidgets', 'setContent', 'unavailable');
    await runAndSettle(() => phone.torch.setEnabled(true));
    removeFault();

    await phone.homeWidgets.addWidget('openPanel');

    expect(getCell(phone, 'flashlight').statusText).toBe('On');
  });
});
