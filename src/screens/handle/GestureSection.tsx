import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {SwitchRow} from '../../components/SwitchRow';
import {useDevice} from '../../device/DeviceContext';
import {SYSTEM_PAGES} from '../../domain/systemPages';
import {useDeviceState} from '../../services/hooks';
import {findServiceFault} from '../../services/tiles/systemActions';
import {useRequestPermission} from '../permission/useRequestPermission';
import {useDeviceAction} from '../shared/useDeviceAction';
import type {HandleEditor} from './useHandleEditor';

export function GestureSection({config: {tapToOpen, cornerSwipe}, save}: HandleEditor) {
  const {intents} = useDevice();
  const requestPermission = useRequestPermission();
  const runDeviceAction = useDeviceAction();
  const fault = useDeviceState(findServiceFault);
  const isRevoked = useDeviceState(({permissions}) => permissions?.accessibility === false);
  const isBlocked = fault === 'blockedByPolicy';

  async function setCornerSwipe(isOn: boolean) {
    save({cornerSwipe: isOn && (await requestPermission('accessibility'))});
  }

  function openAccessibilityPage() {
    runDeviceAction(
      intents.startActivity(SYSTEM_PAGES.accessibility),
      "Couldn't open Settings. Look for Accessibility there.",
    );
  }

  return (
    <RowGroup title="More ways to open">
      <SwitchRow
        icon="circle-dot"
        title="Tap to open"
        subtitle="Tap or swipe the handle"
        isOn={tapToOpen}
        onChange={isOn => save({tapToOpen: isOn})}
      />
      <SwitchRow
        icon="corner-right-down"
        title="Corner swipe"
        subtitle="Pull down at the top right"
        isOn={cornerSwipe}
        isDisabled={isBlocked && !cornerSwipe}
        onChange={setCornerSwipe}
      />
      {isBlocked && (
        <Notice
          title="Corner swipe is blocked"
          message="It can't be used while Advanced Protection is on."
        />
      )}
      {cornerSwipe && isRevoked && !isBlocked && (
        <Notice title="Corner swipe is paused" message="It needs Accessibility, which is off.">
          <Button
            title="Allow"
            label="Allow Accessibility"
            isCompact
            onPress={() => setCornerSwipe(true)}
          />
        </Notice>
      )}
      {cornerSwipe && fault === 'disconnected' && (
        <Notice
          title="Corner swipe is paused"
          message="Android stopped Sidelight's accessibility service. Turn it off and on again."
        >
          <Button title="Open Settings" isCompact onPress={openAccessibilityPage} />
        </Notice>
      )}
    </RowGroup>
  );
}
