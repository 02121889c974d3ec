import {encodeShareCode} from '../../../src/domain/shareCode';
import {runAndSettle} from '../../support/startPhone';
import {createOwnTheme} from '../../support/themeActions';
import {expectLabel, expectText, pressLabel, startInApp} from '../steps';

const EDITOR_PATH = [/^Theme,/, /^Frost(,|$)/];
const startInShareSheet = startInApp([...EDITOR_PATH, 'Share']);

const openScanner = ({phone}) => runAndSettle(() => phone.appWindow.open('scanner'));
const expectCameraActive = ({phone}) => expect(phone.qrCodes.isCameraActive()).toBe(true);

async function chooseImage({phone}) {
  await pressLabel('Image');
  if (phone.prompts.getCurrent()) {
    await runAndSettle(() => phone.prompts.answer('gallery', phone.gallery.getPictures()[0]));
  }
}

const IMAGE_STEPS = {
  start: startInApp(EDITOR_PATH),
  act: chooseImage,
  expectFailure: () => expectText("Couldn't use that picture. Try another one."),
  expectSuccess: () => expectLabel('Change picture'),
};

/** The theme editor, the import and the QR scanner. */
export const THEME_ROWS = [
  {method: 'themeImages.pickImage', waitsForUser: true, ...IMAGE_STEPS},
  {method: 'themeImages.readPixels', isSlow: true, ...IMAGE_STEPS},
  {
    method: 'sharing.copyText',
    start: startInShareSheet,
    act: () => pressLabel('Copy code'),
    expectFailure: () => expectText("Couldn't copy the code. Try again."),
    expectSuccess: ({phone}) => expect(phone.sharing.getClipboard()).toMatch(/^CC1\./),
  },
  {
    method: 'sharing.shareText',
    waitsForUser: true,
    start: startInShareSheet,
    act: () => pressLabel('Share code'),
    expectFailure: () => expectText("Couldn't open sharing. Copy the code instead."),
    expectSuccess: ({phone}) => expect(phone.prompts.getCurrent().text).toMatch(/^CC1\./),
  },
  {
    method: 'sharing.readClipboard',
    start: startInApp([/^Theme,/, 'Import a theme'], {
      setUp: phone => phone.sharing.setClipboard(encodeShareCode(createOwnTheme())),
    }),
    act: () => pressLabel('Paste from clipboard'),
    expectFailure: () => expectText("Couldn't read the clipboard."),
    expectSuccess: () => expectText('Night Blue'),
  },
  {
    method: 'qrCodes.hasCamera',
    start: startInApp([]),
    act: openScanner,
    // The scanner assumes a camera, and the camera view reports its own errors.
    expectFailure: expectCameraActive,
    expectSuccess: expectCameraActive,
  },
  {
    method: 'qrCodes.scanPicture',
    waitsForUser: true,
    start: startInApp([], {setUp: phone => phone.appWindow.open('scanner')}),
    act: () => pressLabel('Scan a picture'),
    expectFailure: () => expectText("Couldn't read that picture. Try another."),
    expectSuccess: ({phone}) => expect(phone.prompts.getCurrent().type).toBe('gallery'),
  },
];
