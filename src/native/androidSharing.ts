import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {Sharing} from '../device/Sharing';
import {callNative} from './callNative';

export const androidSharing: Sharing = {
  copyText: text => callNative(() => Clipboard.setString(text)),
  readClipboard: () => callNative(() => Clipboard.getString()),
  async shareText(text) {
    await callNative(() => Share.open({message: text, failOnCancel: false}));
  },
};
