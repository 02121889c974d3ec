import {createUserDataStorage} from '../../src/storage/userDataStorage';
import {createFakePhone} from '../fakes/createFakePhone';
import {SAMPLE_DATA} from '../support/backupSamples';

/** The options of `startPhone` for a ready phone with Pro on which every record type is stored. */
export function createFilledOptions(phoneOptions) {
  const phone = createFakePhone(phoneOptions);
  const {preferences, themes, ...records} = SAMPLE_DATA;
  const imageUri = phone.themeImages.storeImage(phone.gallery.getPictures()[0]);
  const automation = {
    lastHandledAt: phone.clock.getState().localDateTime,
    lastOccurrence: null,
    timedRestore: null,
    lastFailure: null,
  };
  return {
    phone,
    isReady: true,
    settings: {...preferences, isPro: true, activeProfileId: 'gym'},
    data: {
      ...records,
      automation,
      themes: themes.map(theme => ({...theme, bgImageUri: theme.bgImageUri && imageUri})),
    },
  };
}

/** What the next process would load. It writes nothing, so it completes no journal. */
export function loadStoredData({keyValueStore}) {
  const {getString, getAllKeys} = keyValueStore;
  return createUserDataStorage({getString, getAllKeys, set() {}, remove() {}}).load().data;
}
