import {runAndSettle, startPhone} from '../../../test/support/startPhone';
import {createOwnTheme} from '../../../test/support/themeActions';
import {deleteTheme, saveTheme} from './savedThemes';
import {pickImageBackground} from './themeImages';

async function pickImage({phone, runtime}) {
  phone.prompts.queueAnswer('gallery', phone.gallery.getPictures()[0]);
  return pickImageBackground(runtime);
}

async function saveImageTheme(session) {
  const theme = createOwnTheme(await pickImage(session));
  saveTheme(session.runtime.dataStore, theme);
  return theme;
}

function restartProcess(phone) {
  phone.killProcess();
  return startPhone({phone});
}

test('an unused image is deleted at the next launch', async () => {
  const session = await startPhone();
  await pickImage(session);

  await restartProcess(session.phone);

  expect(session.phone.themeImages.getUris()).toEqual([]);
});

test("a theme's image survives the next launch", async () => {
  const session = await startPhone();
  const theme = await saveImageTheme(session);

  await restartProcess(session.phone);

  expect(session.phone.themeImages.getUris()).toEqual([theme.bgImageUri]);
});

test('an image that a set-aside record names survives later launches', async () => {
  const session = await startPhone();
  const {phone} = session;
  const theme = await saveImageTheme(session);
  const key = `theme/${theme.id}`;
  phone.keyValueStore.set(key, phone.keyValueStore.getString(key).slice(0, -1));

  await restartProcess(phone);
  await restartProcess(phone);

  expect(phone.themeImages.getUris()).toEqual([theme.bgImageUri]);
});

describe('while the listing at launch is slow', () => {
  test('a newly picked image is kept', async () => {
    const {phone} = await startPhone();
    const releaseListing = phone.faults.hold('themeImages', 'listImages');
    const background = await pickImage(await restartProcess(phone));

    await runAndSettle(releaseListing);

    expect(phone.themeImages.getUris()).toEqual([background.bgImageUri]);
  });

  test("a deleted theme's image is kept for Undo", async () => {
    const session = await startPhone();
    const theme = await saveImageTheme(session);
    const releaseListing = session.phone.faults.hold('themeImages', 'listImages');
    const {runtime} = await restartProcess(session.phone);
    deleteTheme(runtime.dataStore, theme);

    await runAndSettle(releaseListing);

    expect(session.phone.themeImages.getUris()).toEqual([theme.bgImageUri]);
  });
});
