import {existsSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const IMPORT_SOURCE = /^(?:import|export) (?!type )[^;]*?'([^']+)';$/gm;

const isRelative = source => source.startsWith('.');

/** `path` is relative to the project's root, as are all paths in this module. */
export function readSource(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

/** What the file's `import` and `export from` statements load. Type imports load nothing. */
export function listImportSources(path) {
  return [...readSource(path).matchAll(IMPORT_SOURCE)].map(match => match[1]);
}

function resolveImport(importerPath, source) {
  const path = ['.ts', '.tsx', '']
    .map(extension => join(dirname(importerPath), source + extension))
    .find(candidate => existsSync(join(ROOT_DIRECTORY, candidate)));
  if (path === undefined) {
    throw new Error(`Cannot resolve "${source}" from ${importerPath}`);
  }
  return path;
}

/** Follows `import` statements, and so not the `require` calls with which index.js loads a root. */
export function listImportedFiles(entryPaths) {
  const paths = new Set(entryPaths);
  for (const path of paths) {
    listImportSources(path)
      .filter(isRelative)
      .forEach(source => paths.add(resolveImport(path, source)));
  }
  return [...paths];
}

/** The packages that the files reachable from `entryPaths` import. */
export function listImportedLibraries(entryPaths) {
  const sources = listImportedFiles(entryPaths).flatMap(listImportSources);
  return [...new Set(sources.filter(source => !isRelative(source)))];
}
