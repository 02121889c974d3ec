import {render} from '@testing-library/react-native';
import {ModalHost} from '../../src/components/modal/ModalHost';
import {SnackbarHost} from '../../src/components/snackbar/SnackbarHost';
import {DeviceContext} from '../../src/device/DeviceContext';
import {createFakePhone} from '../fakes/createFakePhone';
import {runAndSettle} from './startPhone';

/** Renders components of the UI kit inside the hosts that the app root gives them. */
export async function renderControls(element) {
  await render(
    <DeviceContext value={createFakePhone().device}>
      <SnackbarHost>
        <ModalHost>{element}</ModalHost>
      </SnackbarHost>
    </DeviceContext>,
  );
  await runAndSettle();
}
