import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/sidelight';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const SPEC_DIRECTORY = 'src/native/specs';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const PERMISSION_LIST_PATH = 'android/release-permissions.txt';

function listFiles(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name).slice(ROOT_DIRECTORY.length + 1));
}

/** The files on both sides of the native boundary, as texts by path. */
export function readProject() {
  const paths = [
    'index.js',
    PERMISSION_LIST_PATH,
    ...['android/app/src', 'src/native', 'src/device'].flatMap(listFiles),
  ];
  return Object.fromEntries(
    paths.map(path => [path, readFileSync(join(ROOT_DIRECTORY, path), 'utf8')]),
  );
}

export function getFiles(project, directory) {
  return Object.entries(project)
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, text]) => ({path, text}));
}

/** The first capture group of every match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function subtract(values, excludedValues) {
  return [...new Set(values)].filter(value => !excludedValues.includes(value));
}
