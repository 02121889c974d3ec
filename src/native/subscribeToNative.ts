import type {CodegenTypes} from 'react-native';
import type {Unsubscribe} from '../device/Observable';

export function subscribeToNative<Payload>(
  emitter: CodegenTypes.EventEmitter<Payload>,
  listener: (payload: Payload) => void,
): Unsubscribe {
  const subscription = emitter(listener);
  return () => subscription.remove();
}
