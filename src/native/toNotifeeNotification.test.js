import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {toNotifeeNotification} from './toNotifeeNotification';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
// Notifee validates the `android` options only there, and React Native's Jest preset is iOS.
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: false,
}));

const RESULT = {
  id: 'profile-result',
  title: 'Night was partly applied',
  body: 'Do Not Disturb needs access.',
  tap: {type: 'openApp', target: 'profiles'},
};

/** Returns what Notifee would send to Android, or throws as it would. */
function convert(fields) {
  return validateNotification(toNotifeeNotification({...RESULT, ...fields}, 'channel'));
}

test('markup in a title stays text', () => {
  expect(convert({title: '<b>R&D</b> &lt;'}).title).toBe('&lt;b&gt;R&amp;D&lt;/b&gt; &amp;lt;');
});

test('a body keeps its text and line breaks, collapsed and expanded', () => {
  const {body, android} = convert({body: 'a <3\nb'});

  expect([body, android.style.text]).toEqual(['a &lt;3<br>b', 'a &lt;3<br>b']);
});

test('an empty body is accepted', () => {
  expect(convert({body: ''}).android.style).toBeUndefined();
});

test('a result is dismissed by a tap', () => {
  expect(convert({}).android).toMatchObject({ongoing: false, autoCancel: true});
});

test.each(['panel-service', 'recorder-service'])('%s stays after a tap', id => {
  expect(convert({id}).android).toMatchObject({ongoing: true, autoCancel: false});
});

test('the tap travels to a native Activity', () => {
  const tap = {type: 'openVideo', uri: 'content://media/external/video/media/7'};

  const {pressAction} = convert({tap}).android;

  expect(pressAction.launchActivity).toMatch(/\.NotificationTapActivity$/);
  expect(JSON.parse(pressAction.mainComponent)).toEqual(tap);
});

test('Turn off starts no Activity', () => {
  const {android} = convert({actions: [{id: 'turn-off-panel', label: 'Turn off'}]});

  expect(android.actions).toEqual([{title: 'Turn off', pressAction: {id: 'turn-off-panel'}}]);
});

test('Stop reaches the recorder without JavaScript', () => {
  const {android} = convert({actions: [{id: 'stop-recording', label: 'Stop'}]});

  expect(android.actions[0].pressAction.launchActivity).toMatch(/\.StopRecordingActivity$/);
});

test('the chronometer counts from the given instant', () => {
  const {android} = convert({id: 'recorder-service', chronometerEpochMs: 1_800_000_000_000});

  expect(android).toMatchObject({showChronometer: true, timestamp: 1_800_000_000_000});
});
