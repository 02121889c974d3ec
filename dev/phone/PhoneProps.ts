import type {FakePhone} from '../../test/fakes/createFakePhone';

export interface PhoneProps {
  phone: FakePhone;
}
