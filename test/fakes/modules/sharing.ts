import type {Sharing} from '../../../src/device/Sharing';
import type {System} from '../system/createSystem';

export function createFakeSharing({prompts}: System) {
  const sharedTexts: string[] = [];
  let clipboard = '';

  function setClipboard(text: string) {
    clipboard = text;
  }

  const module: Sharing = {
    copyText: async text => setClipboard(text),
    readClipboard: async () => clipboard,
    shareText: text =>
      prompts.show('share', {text}, isShared => {
        if (isShared) {
          sharedTexts.push(text);
        }
      }),
  };

  const controls = {
    getClipboard: () => clipboard,
    setClipboard,
    getSharedTexts: () => [...sharedTexts],
  };

  return {module, controls};
}
