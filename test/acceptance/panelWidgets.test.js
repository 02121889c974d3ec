import {createLayout, getTile, press, renderPanel} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

function renderWidget(key, size, setUp) {
  return renderPanel({data: {layout: createLayout([key, {size}])}, setUp});
}

test.each([
  [true, /18:05/],
  [false, /6:05 PM/],
])('with is24Hour %s the clock reads %s', async (is24Hour, expected) => {
  await renderWidget('clock', '2x1', async ({clock}) => {
    clock.setFormat({is24Hour});
    await clock.advanceTo('2027-01-12T18:05');
  });

  expect(getTile('Clock')).toHaveTextContent(expected);
});

test('the clock follows the minute while the panel is open', async () => {
  const {phone} = await renderWidget('clock', '2x2');

  await runAndSettle(() => phone.clock.advanceMinutes(1));

  expect(getTile('Clock')).toHaveAccessibleName('Clock, 9:42, Tue 12 Jan');
});

test.each([
  [1, 'JanuaryMTWTFSS11121314151617'],
  [7, 'JanuarySMTWTFS10111213141516'],
])('the calendar starts its week on weekday %i', async (firstWeekday, expected) => {
  await renderWidget('calendar', '2x1', ({clock}) => clock.setFormat({firstWeekday}));

  expect(getTile('Calendar')).toHaveTextContent(expected);
});

test('the battery shows its level and that charging began', async () => {
  const {phone} = await renderWidget('battery', '2x1');

  await runAndSettle(() => phone.battery.setState({percent: 82, isCharging: true}));

  expect(getTile('Battery')).toHaveAccessibleName('Battery, 82%, Charging');
});

test('a tap on the battery opens its system page', async () => {
  const {phone} = await renderWidget('battery', '1x1');

  await press(getTile('Battery'));

  expect(phone.screen.getForeground().intent.action).toMatch(/POWER_USAGE_SUMMARY/);
});

test('a widget whose state cannot be read says so', async () => {
  await renderWidget('battery', '2x2', ({faults}) =>
    faults.inject('battery', 'getState', 'unavailable'),
  );

  expect(getTile('Battery')).toHaveAccessibleName('Battery, Unavailable');
});
