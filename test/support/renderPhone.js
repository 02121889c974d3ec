import {render} from '@testing-library/react-native';
import {App} from '../../src/App';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {runAndSettle, startPhone} from './startPhone';

/** Shows the app, with the panel mounted and closed. Takes the options of `startPhone`. */
export async function renderPhone(options) {
  const session = await startPhone(options);
  const {phone, runtime} = session;
  await render(
    <>
      <App runtime={runtime} activityViews={phone.activityViews} />
      <PanelRoot runtime={runtime} />
    </>,
  );
  await runAndSettle();
  return session;
}
