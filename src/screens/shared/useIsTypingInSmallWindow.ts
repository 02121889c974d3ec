import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {useIsTallWindow} from './useIsTallWindow';

/** Whether the keyboard leaves height for little more than a field and its error or results. */
export function useIsTypingInSmallWindow(): boolean {
  const isTallWindow = useIsTallWindow();
  return useIsKeyboardVisible() && !isTallWindow;
}
