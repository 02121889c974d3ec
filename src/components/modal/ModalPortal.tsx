import {useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {useModalRegistry, type ModalEntry} from './ModalContext';

/** Shows its content in the `ModalHost` for as long as it is mounted. */
export function ModalPortal({render, onDismiss}: Omit<ModalEntry, 'id'>) {
  const registry = useModalRegistry();
  const id = useId();

  useLayoutEffect(() => {
    registry.show({id, render, onDismiss});
  }, [id, onDismiss, registry, render]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      registry.hide(id);
    };
  }, [id, registry]);

  return null;
}
