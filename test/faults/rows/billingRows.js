import {expectLabel, expectText, pressLabel, resumeApp, startInApp} from '../steps';

const PRO_ROW_LABEL = /^Sidelight Pro,/;
const startInPro = startInApp([PRO_ROW_LABEL]);
const isPro = ({runtime}) => runtime.dataStore.getState().settings.isPro;

export const BILLING_ROWS = [
  {
    method: 'billing.getPrice',
    isSlow: true,
    start: startInApp([]),
    act: () => pressLabel(PRO_ROW_LABEL),
    expectFailure: () => expectText("Can't reach Google Play"),
    reset: (session, fault) => fault !== 'hang' && session.pressBack(),
    retry: () => pressLabel('Try again'),
    expectSuccess: () => expectLabel('Buy Pro for €3.99'),
  },
  {
    method: 'billing.purchase',
    waitsForUser: true,
    start: startInPro,
    act: () => pressLabel(/^Buy Pro/),
    expectFailure: () => expectText("The purchase didn't go through"),
    expectSuccess: ({phone}) => expect(phone.prompts.getCurrent().type).toBe('purchase'),
  },
  {
    method: 'billing.restore',
    isSlow: true,
    start: startInPro,
    async act({phone}) {
      phone.billing.setOwnership('owned');
      await pressLabel('Restore purchase');
    },
    expectFailure: () => expectText("Can't reach Google Play"),
    expectSuccess: session => expect(isPro(session)).toBe(true),
  },
  {
    method: 'billing.isOwned',
    isSlow: true,
    start: startInApp([], {settings: {isPro: true}}),
    async act(session) {
      session.phone.billing.refund();
      await resumeApp(session);
    },
    // Only a definite answer from Play ends Pro.
    expectFailure: () => expectLabel(/^Sidelight Pro, Unlocked/),
    expectSuccess: session => expect(isPro(session)).toBe(false),
  },
];
