import {CachesDirectoryPath, readdir, unlink} from '@dr.pogodin/react-native-fs';
import {createId} from '../domain/fields';

/** Never rejects: Android evicts a cache file that could not be deleted. */
export async function deleteCacheFiles(namePrefix: string): Promise<void> {
  const fileNames = await readdir(CachesDirectoryPath).catch(() => []);
  await Promise.allSettled(
    fileNames
      .filter(fileName => fileName.startsWith(namePrefix))
      .map(fileName => unlink(`${CachesDirectoryPath}/${fileName}`)),
  );
}

/** Passes an unused path in the cache directory to `action`, and deletes the file afterwards. */
export async function withTemporaryFile<Result>(
  action: (path: string) => Promise<Result>,
): Promise<Result> {
  const fileName = `${createId()}.tmp`;
  try {
    return await action(`${CachesDirectoryPath}/${fileName}`);
  } finally {
    await deleteCacheFiles(fileName);
  }
}
