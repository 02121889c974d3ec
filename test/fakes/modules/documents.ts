import {utf8} from '@scure/base';
import {DeviceError} from '../../../src/device/DeviceError';
import type {Documents} from '../../../src/device/Documents';
import type {TextFile} from '../system/createPrompts';
import type {System} from '../system/createSystem';

export function createFakeDocuments({prompts, createSavedRecord}: System) {
  const state = createSavedRecord<{files: TextFile[]}>('documents', {files: []});
  const pickedTexts = new Map<string, string>();

  function addFile(file: TextFile) {
    state.files = [...state.files.filter(other => other.name !== file.name), file];
  }

  const module: Documents = {
    saveText: (name, text) =>
      prompts.show('saveFile', {file: {name, text}}, isConfirmed => {
        if (isConfirmed) {
          addFile({name, text});
        }
        return isConfirmed;
      }),
    pickDocument: () =>
      prompts.show('openFile', {files: state.files}, file => {
        if (!file) {
          return null;
        }
        const uri = `content://documents/${pickedTexts.size + 1}`;
        pickedTexts.set(uri, file.text);
        return {uri, name: file.name, sizeBytes: file.sizeBytes ?? utf8.decode(file.text).length};
      }),
    async readText(uri) {
      const text = pickedTexts.get(uri);
      if (text === undefined) {
        throw new DeviceError('unavailable', `No document was picked at uri "${uri}"`);
      }
      return text;
    },
  };

  return {module, controls: {getFiles: () => state.files, addFile}};
}
