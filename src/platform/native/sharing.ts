import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
