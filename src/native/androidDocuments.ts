import {copyFile, readFile, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, saveDocuments} from '@react-native-documents/picker';
import type {Documents, PickedDocument} from '../device/Documents';
import {callNative} from './callNative';
import {withTemporaryFile} from './temporaryFiles';

/** The library reports a cancelled picker as a rejection. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

function saveText(fileName: string, text: string): Promise<boolean> {
  return withTemporaryFile(async path => {
    await writeFile(path, text, 'utf8');
    const documents = await saveDocuments({
      sourceUris: [`file://${path}`],
      fileName,
      // Android appends an extension to a name that does not match the MIME type.
      mimeType: fileName.endsWith('.json') ? 'application/json' : 'application/octet-stream',
    }).catch(ignoreCancellation);
    if (documents?.[0].error) {
      throw new Error(`Writing ${fileName} failed: ${documents[0].error}`);
    }
    return documents !== null;
  });
}

/** For a document provider that reports no size, as some cloud providers do. */
function measureSizeBytes(uri: string): Promise<number> {
  return withTemporaryFile(async path => {
    await copyFile(uri, path);
    return (await stat(path)).size;
  });
}

async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: providers and text editors disagree about the MIME type of a text file.
  const documents = await pick({mode: 'open'}).catch(ignoreCancellation);
  if (documents === null) {
    return null;
  }
  const [{uri, name, size}] = documents;
  return {uri, name: name ?? '', sizeBytes: size ?? (await measureSizeBytes(uri))};
}

export const androidDocuments: Documents = {
  saveText: (fileName, text) => callNative(() => saveText(fileName, text)),
  pickDocument: () => callNative(pickDocument),
  readText: uri => callNative(() => readFile(uri, 'utf8')),
};
