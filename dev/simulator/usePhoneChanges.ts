import {useSyncExternalStore} from 'react';
import type {FakePhone} from '../../test/fakes/createFakePhone';

/** Renders the component again after any change, so it and its children can read `phone` directly. */
export function usePhoneChanges(phone: FakePhone) {
  useSyncExternalStore(phone.subscribe, phone.getRevision);
}
