import {basename, dirname} from 'node:path';
import {findCaptures, getFiles, RESOURCE_DIRECTORY, subtract} from './readProject';

const REFERENCE_PATTERNS = [/[">]@(\w+)\/([\w.]+)/g, /(?<![\w.])R\.(\w+)\.(\w+)/g];

function listDefinedResources({path, text}) {
  const directoryName = basename(dirname(path));
  if (directoryName.startsWith('values')) {
    // A value that only a qualified directory defines is missing in other configurations.
    const matches = directoryName === 'values' ? text.matchAll(/<(\w+) name="([\w.]+)"/g) : [];
    return [...matches].map(([, type, name]) => `${type}/${name}`);
  }
  return [
    `${directoryName.split('-')[0]}/${basename(path).split('.')[0]}`,
    ...findCaptures(text, /"@\+(id\/\w+)"/g),
  ];
}

function listReferences(text) {
  return REFERENCE_PATTERNS.flatMap(pattern =>
    [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

/** Lists the resources that the manifest, another resource, Kotlin or a notification names in vain. */
export function findMissingResources(project) {
  const defined = getFiles(project, RESOURCE_DIRECTORY).flatMap(listDefinedResources);
  const androidReferences = getFiles(project, 'android/app/src/main')
    .filter(({path}) => /\.(kt|xml)$/.test(path))
    .flatMap(({text}) => listReferences(text));
  const notificationIcons = findCaptures(
    project['src/native/toNotifeeNotification.ts'],
    /smallIcon: '(\w+)'/g,
  ).map(name => `drawable/${name}`);
  return subtract([...androidReferences, ...notificationIcons], defined).map(
    resource => `${resource} does not exist`,
  );
}
