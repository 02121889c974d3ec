import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import {parseManifest} from './parseManifest';
import {
  findCaptures,
  getFiles,
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  PERMISSION_LIST_PATH,
  ROOT_DIRECTORY,
  subtract,
} from './readProject';

// What Maven artifacts merge in: Notifee's core, WorkManager, ML Kit, Play Billing and AndroidX Core.
// Their manifests exist only during a Gradle build, so the Android workflow checks the APK as well.
const MAVEN_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'app.sidelight.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
  'com.android.vending.BILLING',
];

function readLibraryManifests() {
  return Object.keys(dependencies)
    .map(name => join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main'))
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory)
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => readFileSync(join(directory, fileName), 'utf8')),
    );
}

/** The permissions that Gradle's manifest merger leaves in the app for `buildType`. */
export function mergePermissions(project, buildType) {
  const elements = [
    project[MANIFEST_PATH],
    project[`android/app/src/${buildType}/AndroidManifest.xml`],
    ...readLibraryManifests(),
  ].flatMap(text => parseManifest(text)['uses-permission'] ?? []);
  const getName = element => element['android:name'];
  const removed = elements.filter(element => element['tools:node'] === 'remove');
  return subtract([...elements.map(getName), ...MAVEN_PERMISSIONS], removed.map(getName));
}

/** The permission that each foreground service type in the manifest needs from API 34. */
function listServiceTypePermissions(project) {
  return findCaptures(project[MANIFEST_PATH], /foregroundServiceType="([^"]+)"/g)
    .flatMap(types => types.split('|'))
    .map(type => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`);
}

export function findPermissionMismatches(project) {
  const allowed = project[PERMISSION_LIST_PATH].trim().split('\n');
  const merged = mergePermissions(project, 'release');
  const needed = [
    ...getFiles(project, KOTLIN_DIRECTORY).flatMap(({text}) =>
      findCaptures(text, /Manifest\.permission\.(\w+)/g),
    ),
    ...listServiceTypePermissions(project),
  ].map(name => `android.permission.${name}`);
  return [
    ...subtract(merged, allowed).map(name => `${name} is in the release but not allowed`),
    ...subtract(allowed, merged).map(name => `${name} is allowed but not in the release`),
    ...subtract(needed, merged).map(name => `${name} is needed but not in the release`),
  ];
}
