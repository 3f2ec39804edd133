import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  /** Resolves with false if the user dismissed the share sheet, which only iOS reports. */
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },

  /** Saves the string `content` as UTF-8 in the cache directory, and opens the share sheet. */
  async shareFile({ fileName, content, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // Written as bytes, because a native string conversion may drop a leading byte order mark.
    file.write(new TextEncoder().encode(content));
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
