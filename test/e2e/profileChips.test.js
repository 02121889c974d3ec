import {changeSettings, setOwnProfiles} from '../../scripts/panelSteps.mjs';
import {getCenter, getPanel, waitUntil} from './support/actions.mjs';
import {VIEWPORTS} from './support/browser.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

test("the panel's chips scroll to an active profile that lies past the edge", async () => {
  const page = await openPhone({scenario: 'panel'});
  await setOwnProfiles(page, [['Reading', 'book-open']]);

  await changeSettings(page, {activeProfileId: 'own-0'});

  await waitUntil(async () => {
    const {x} = await getCenter(getPanel(page).getByRole('button', {name: 'Reading profile'}));
    expect(x).toBeLessThan(VIEWPORTS.phone.width);
  });
});
