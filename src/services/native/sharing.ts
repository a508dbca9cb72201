import Share from 'react-native-share';
import type { SharingService } from '../../types';

export const sharing: SharingService = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
