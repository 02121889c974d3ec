import {findCaptures, getFiles, KOTLIN_DIRECTORY, MANIFEST_PATH, subtract} from './readProject';

function findInKotlin(project, path, pattern) {
  return findCaptures(project[`${KOTLIN_DIRECTORY}/${path}`], pattern);
}

/** The string literals in the declaration of `typeName`, up to the blank line that ends it. */
function findTypeLiterals(text, typeName) {
  const declaration = text.split(`export type ${typeName} =`)[1].split('\n\n')[0];
  return findCaptures(declaration, /'([\w-]+)'/g);
}

function compare(label, kotlinNames, javaScriptNames) {
  return [
    ...subtract(kotlinNames, javaScriptNames).map(name => `${label} ${name} is only in Kotlin`),
    ...subtract(javaScriptNames, kotlinNames).map(name => `${label} ${name} is only in JavaScript`),
  ];
}

/** Compares the names that cross the boundary as plain strings, which no compiler checks. */
export function findNameMismatches(project) {
  const notificationTypes = project['src/device/Notifications.ts'];
  const launchedActivities = findCaptures(
    project['src/native/toNotifeeNotification.ts'],
    /_ACTIVITY = 'app\.sidelight([\w.]+)'/g,
  );
  const headlessTypes = findTypeLiterals(project['src/device/HeadlessEvent.ts'], 'HeadlessEvent');
  const headlessCallerStrings = getFiles(project, KOTLIN_DIRECTORY)
    .filter(({text}) => text.includes('HeadlessRunner.run('))
    .flatMap(({text}) => findCaptures(text, /"(\w+)"/g));
  return [
    ...compare(
      'Component',
      findInKotlin(project, 'host/AppRegistryNames.kt', /_COMPONENT = "(\w+)"/g),
      findCaptures(project['index.js'], /registerComponent\(\s*'(\w+)'/g),
    ),
    ...compare(
      'Task',
      findInKotlin(project, 'host/AppRegistryNames.kt', /_TASK = "(\w+)"/g),
      findCaptures(project['index.js'], /registerHeadlessTask\(\s*'(\w+)'/g),
    ),
    ...compare(
      'Tap',
      findInKotlin(project, 'notifications/NotificationTapActivity.kt', /"(\w+)" ->/g),
      findTypeLiterals(notificationTypes, 'NotificationTap'),
    ),
    ...subtract(
      findTypeLiterals(notificationTypes, 'NotificationId'),
      findInKotlin(project, 'notifications/NotificationId.kt', /\("([\w-]+)"\)/g),
    ).map(id => `Notification ${id} has no channel`),
    ...subtract(headlessTypes, headlessCallerStrings).map(type => `Event ${type} is never sent`),
    ...subtract(launchedActivities, findCaptures(project[MANIFEST_PATH], /name="([\w.]+)"/g)).map(
      name => `Notifications start the undeclared ${name}`,
    ),
  ];
}
