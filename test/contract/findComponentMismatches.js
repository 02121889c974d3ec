import {parseManifest} from './parseManifest';
import {getFiles, KOTLIN_DIRECTORY, MANIFEST_PATH, subtract} from './readProject';

const MANIFEST_ELEMENTS = {
  AccessibilityService: 'service',
  Activity: 'activity',
  Application: 'application',
  AppWidgetProvider: 'receiver',
  BroadcastReceiver: 'receiver',
  ComponentActivity: 'activity',
  ContentProvider: 'provider',
  NotificationListenerService: 'service',
  ReactActivity: 'activity',
  Service: 'service',
  TileService: 'service',
};

function listClasses(project) {
  return getFiles(project, KOTLIN_DIRECTORY).flatMap(({text}) => {
    const subpackage = /^package app\.sidelight(\S*)/m.exec(text)[1];
    const matches = text.matchAll(
      /^(?:internal )?(abstract )?class (\w+)(?:\(.*\))? :\s+(\w+)\(/gm,
    );
    return [...matches].map(([, abstract, name, superclass]) => ({
      name,
      manifestName: `${subpackage}.${name}`,
      superclass,
      isAbstract: Boolean(abstract),
    }));
  });
}

function getManifestElement({superclass}, classes) {
  const ownSuperclass = classes.find(({name}) => name === superclass);
  return ownSuperclass ? getManifestElement(ownSuperclass, classes) : MANIFEST_ELEMENTS[superclass];
}

/** Compares the manifest's components with the Kotlin classes that extend an Android component. */
export function findComponentMismatches(project) {
  const classes = listClasses(project);
  const implemented = classes
    .filter(kotlinClass => !kotlinClass.isAbstract && getManifestElement(kotlinClass, classes))
    .map(kotlinClass => `${getManifestElement(kotlinClass, classes)} ${kotlinClass.manifestName}`);

  const {application} = parseManifest(project[MANIFEST_PATH]);
  const elements = {application, ...application[0]};
  const declared = [...new Set(Object.values(MANIFEST_ELEMENTS))].flatMap(elementName =>
    (elements[elementName] ?? []).map(element => `${elementName} ${element['android:name']}`),
  );

  return [
    ...subtract(declared, implemented).map(component => `${component} has no class`),
    ...subtract(implemented, declared).map(component => `${component} is not in the manifest`),
  ];
}
