import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  copyText: (text) => Clipboard.setStringAsync(text),
};
