import {memo, useCallback, useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useSnackbar} from '../../components/useSnackbar';
import {getDetectionStatus, setHiddenInApp} from '../../services/handle/gameHiding';
import {useData, useDeviceState, useRuntime} from '../../services/hooks';
import {AppPicker} from '../appPicker/AppPicker';
import {useRequestPermission} from '../permission/useRequestPermission';
import {useSaveAction} from '../shared/useSaveAction';
import {HiddenAppRow} from './HiddenAppRow';

/** Memoized, so that a slider drag on the same screen does not render the list. */
export const GamesSection = memo(function Games() {
  const runtime = useRuntime();
  const requestPermission = useRequestPermission();
  const runSave = useSaveAction();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const showSnackbar = useSnackbar();
  const packageNames = useData(({handle}) => handle.hiddenInPackages);
  const status = useDeviceState(getDetectionStatus);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  const saveApp = useCallback(
    (packageName: string, isHidden: boolean) =>
      runSave(() => setHiddenInApp(runtime, packageName, isHidden)),
    [runtime, runSave],
  );

  const removeApp = useCallback(
    (packageName: string, label: string) => {
      if (saveApp(packageName, false)) {
        const action = {title: 'Undo', onPress: () => saveApp(packageName, true)};
        showSnackbar({text: `${label} removed`, action});
      }
    },
    [saveApp, showSnackbar],
  );

  return (
    <>
      <RowGroup title="Hide in games">
        {status === 'unsupported' && (
          <Notice
            title="Not supported on this phone"
            message="Your phone doesn't tell apps which game is open, so the handle always shows."
          />
        )}
        {status === 'failed' && (
          <Notice title="Hiding is paused" message="Android didn't say which app is open.">
            <Button title="Try again" isCompact onPress={runtime.mirrors.foregroundApp.refresh} />
          </Notice>
        )}
        {status === 'needsPermission' && packageNames.length > 0 && (
          <Notice title="Hiding is paused" message="It needs Usage access, which is off.">
            <Button
              title="Allow"
              label="Allow Usage access"
              isCompact
              onPress={() => requestPermission('usageAccess')}
            />
          </Notice>
        )}
        {packageNames.map(packageName => (
          <HiddenAppRow
            key={packageName}
            packageName={packageName}
            isDisabled={status !== 'available'}
            onRemove={removeApp}
          />
        ))}
        <Row
          icon="gamepad"
          title="Choose games"
          subtitle="No handle while you play"
          hasChevron
          isDisabled={status === 'unsupported' || status === 'failed'}
          onPress={async () => setIsPickerOpen(await requestPermission('usageAccess'))}
        />
      </RowGroup>
      <Sheet
        isOpen={isPickerOpen}
        title="Hide the handle in"
        isFullHeight
        onClose={closePicker}
        // Each choice is saved at once, so the footer gives way where the list needs its height.
        footer={
          !isKeyboardVisible &&
          !isShortWindow && <Button title="Done" variant="filled" onPress={closePicker} />
        }
      >
        <AppPicker
          isMultiSelect
          isGamesFirst
          selectedPackageNames={packageNames}
          onPressApp={({packageName}) => saveApp(packageName, !packageNames.includes(packageName))}
        />
      </Sheet>
    </>
  );
});
