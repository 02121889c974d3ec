import {findComponentMismatches} from './findComponentMismatches';
import {findMissingResources} from './findMissingResources';
import {findModuleMismatches} from './findModuleMismatches';
import {findNameMismatches} from './findNameMismatches';
import {findPermissionMismatches, mergePermissions} from './findPermissionMismatches';
import {findSpecNameCollisions} from './findSpecNameCollisions';
import {MANIFEST_PATH, PERMISSION_LIST_PATH, readProject, SPEC_DIRECTORY} from './readProject';

const project = readProject();

/** A copy of the project with one edit, in the file whose path ends with `pathSuffix`. */
function editProject(pathSuffix, oldText, newText) {
  const path = Object.keys(project).find(candidate => candidate.endsWith(pathSuffix));
  return {...project, [path]: project[path].replace(oldText, newText)};
}

describe('TurboModules', () => {
  test('every spec agrees with its Kotlin module and its registration', () => {
    expect(findModuleMismatches(project)).toEqual([]);
  });

  test.each([
    [
      'OverlayModule does not implement endClose(Promise)',
      'NativeOverlay.ts',
      'finishClose',
      'endClose',
    ],
    ['OverlayModule has no spec for finishClose(Promise)', 'NativeOverlay.ts', /finishClose.*/, ''],
    [
      'OverlayModule does not implement setWindowBlur(Double, Promise)',
      'OverlayModule.kt',
      'radiusDp: Double',
      'radiusDp: Int',
    ],
    ['OverlayModule never calls emitOnChanged', 'OverlayModule.kt', 'emitOnChanged', 'println'],
    [
      'OverlayModule never uses the field panelPhase',
      'OverlayModule.kt',
      '"panelPhase"',
      '"phase"',
    ],
    [
      'OverlayModule is named SidelightTorch',
      'NativeOverlay.ts',
      'SidelightOverlay',
      'SidelightTorch',
    ],
    ['OverlayModule is not registered', 'SidelightPackage.kt', '::OverlayModule', '::TorchModule'],
  ])('detects: %s', (expectedProblem, ...edit) => {
    expect(findModuleMismatches(editProject(...edit))).toContain(expectedProblem);
  });
});

describe('spec file names', () => {
  test('none is also the name of a spec in React Native or a library', () => {
    expect(findSpecNameCollisions(project)).toEqual([]);
  });

  test('detects: NativeDeviceInfo is also a spec of react-native', () => {
    const editedProject = {...project, [`${SPEC_DIRECTORY}/NativeDeviceInfo.ts`]: ''};

    expect(findSpecNameCollisions(editedProject)).toEqual([
      'NativeDeviceInfo is also a spec of react-native',
    ]);
  });
});

describe('manifest components', () => {
  test('each has a class, and each component class is declared', () => {
    expect(findComponentMismatches(project)).toEqual([]);
  });

  test.each([
    ['service .overlay.Panel has no class', MANIFEST_PATH, '.PanelService', '.Panel'],
    [
      'receiver .overlay.Boot is not in the manifest',
      'overlay/BootReceiver.kt',
      'class BootReceiver',
      'class Boot',
    ],
  ])('detects: %s', (expectedProblem, ...edit) => {
    expect(findComponentMismatches(editProject(...edit))).toContain(expectedProblem);
  });
});

describe('resources', () => {
  test('every referenced resource exists', () => {
    expect(findMissingResources(project)).toEqual([]);
  });

  test.each([
    ['style/Splash does not exist', MANIFEST_PATH, '@style/SplashTheme', '@style/Splash'],
    ['string/panel_title does not exist', 'values/strings.xml', '"panel_title"', '"title"'],
    ['color/accent does not exist', 'values/colors.xml', '"accent"', '"tint"'],
  ])('detects: %s', (expectedProblem, ...edit) => {
    expect(findMissingResources(editProject(...edit))).toContain(expectedProblem);
  });
});

describe('permissions', () => {
  test('a release has exactly the allowed permissions', () => {
    expect(findPermissionMismatches(project)).toEqual([]);
  });

  test('only the debug build can reach the internet', () => {
    expect(mergePermissions(project, 'debug')).toContain('android.permission.INTERNET');
    expect(mergePermissions(project, 'release')).not.toContain('android.permission.INTERNET');
  });

  test('the allowed list is sorted, as the workflow that compares it with the APK requires', () => {
    const names = project[PERMISSION_LIST_PATH].trim().split('\n');

    expect(names).toEqual(names.toSorted());
  });

  test.each([
    [
      'BROADCAST_CLOSE_SYSTEM_DIALOGS is in the release but not allowed',
      MANIFEST_PATH,
      /.*BROADCAST_CLOSE_SYSTEM_DIALOGS.*/,
      '',
    ],
    ['CAMERA is allowed but not in the release', MANIFEST_PATH, /.*permission\.CAMERA.*/, ''],
    [
      'FOREGROUND_SERVICE_CAMERA is needed but not in the release',
      MANIFEST_PATH,
      '"specialUse"',
      '"camera"',
    ],
  ])('detects: %s', (expectedProblem, ...edit) => {
    expect(findPermissionMismatches(editProject(...edit))).toContain(
      `android.permission.${expectedProblem}`,
    );
  });
});

describe('shared names', () => {
  test('roots, notifications and headless events are named alike in Kotlin and JavaScript', () => {
    expect(findNameMismatches(project)).toEqual([]);
  });

  test.each([
    ['Component SidelightPanel is only in Kotlin', 'index.js', 'SidelightPanel', 'Panel'],
    ['Task SidelightTask is only in JavaScript', 'AppRegistryNames.kt', 'SidelightTask', 'Task'],
    [
      'Notification profile-result has no channel',
      'NotificationId.kt',
      'profile-result',
      'profile',
    ],
    ['Event tick is never sent', 'HeadlessEvent.ts', "'alarm'", "'tick'"],
  ])('detects: %s', (expectedProblem, ...edit) => {
    expect(findNameMismatches(editProject(...edit))).toContain(expectedProblem);
  });
});
