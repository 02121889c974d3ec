import {DEFAULT_TIMEOUT_MS, SLOW_TIMEOUT_MS} from '../../src/device/addTimeouts';
import {DEVICE_ERROR_CODES} from '../../src/device/DeviceError';
import {PRESET_NAMES} from '../fakes/presets';
import {runAndSettle} from '../support/startPhone';
import {expectNoCrash} from './steps';

const FAULTS = [...DEVICE_ERROR_CODES, 'hang'];
const MESSAGE_LIFETIME_MS = 10_000;

function countCalls({phone}, row) {
  return phone.getCalls(...row.method.split('.')).length;
}

/** One timeout can lead to another call of the same method, which then times out as well. */
async function waitForTimeouts(session, row) {
  const timeoutMs = row.isSlow || row.waitsForUser ? SLOW_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  let callCount;
  do {
    callCount = countCalls(session, row);
    await runAndSettle(undefined, timeoutMs);
  } while (countCalls(session, row) > callCount);
}

async function runFault(session, row, fault) {
  const clearFault = session.phone.faults.inject(...row.method.split('.'), fault);
  session.phone.clearCalls();

  await row.act(session);
  expect(countCalls(session, row)).toBeGreaterThan(0);
  if (fault === 'hang') {
    await waitForTimeouts(session, row);
  }

  // A call that waits for the user cannot time out. `expectSuccess` shows that it blocked nothing.
  if (fault !== 'hang' || !row.waitsForUser) {
    await row.expectFailure(session, fault);
  }
  expectNoCrash();
  await row.reset?.(session, fault);
  clearFault();
  await runAndSettle(undefined, MESSAGE_LIFETIME_MS);
}

/**
 * Tests each row on each preset. The four faults share one phone, so every repeat of `act` also
 * shows that the previous fault left no control busy. A row has these fields:
 *
 * - `method`: the device method, as `module.method`.
 * - `start(preset)`: resolves with the session that the functions below receive.
 * - `act`: the user's action, or the background event, that calls the method.
 * - `expectFailure(session, fault)`: the lock or the reason, or the feature's safe state.
 * - `reset`: optionally returns to where `act` begins.
 * - `retry`: optionally replaces `act` once the fault is cleared.
 * - `expectSuccess`: the action's result without the fault.
 * - `isSlow`, `waitsForUser`: the method has the long timeout, or none.
 * - `unusedOn`: the presets on which `act` never calls the method.
 */
export function testFaultRows(rows) {
  describe.each(rows)('$method', row => {
    const unusedPresets = row.unusedOn ?? [];
    const usedPresets = PRESET_NAMES.filter(preset => !unusedPresets.includes(preset));

    test.each(usedPresets)('fails safely, and then works again, on %s', async preset => {
      const session = await row.start(preset);

      for (const fault of FAULTS) {
        await runFault(session, row, fault).catch(error => {
          error.message = `With the "${fault}" fault: ${error.message}`;
          throw error;
        });
      }
      await (row.retry ?? row.act)(session);

      await row.expectSuccess(session);
    });

    for (const preset of unusedPresets) {
      test(`is not called on ${preset}`, async () => {
        const session = await row.start(preset);

        await row.act(session);

        expect(countCalls(session, row)).toBe(0);
      });
    }
  });
}
