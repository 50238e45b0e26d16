import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';

import { getExportDirectory } from './files';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after shareAsync resolves, so it is deleted at the next launch.
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // An iPad presents the share sheet as a popover, which needs an anchor.
    const { width, height } = Dimensions.get('window');
    await shareAsync(file.uri, { mimeType, anchor: { x: width / 2, y: height / 2, width: 1, height: 1 } });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
