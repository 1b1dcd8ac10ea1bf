import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService } from '../interfaces/files';
import { cacheImage, downloadToTemporaryFile } from './downloads';
import {
  allocateTemporaryFile,
  deleteIfPresent,
  getImageDirectory,
  getTemporaryDirectory,
} from './fileLocations';
import { pickImage, pickSpreadsheet } from './pickers';

export const files: FileService = {
  cacheImage,
  pickImage,
  pickSpreadsheet,

  async downloadFile({ fileName, mimeType, ...resource }) {
    const file = await downloadToTemporaryFile(resource, fileName);
    return { uri: file.uri, fileName, mimeType };
  },

  async writeFile({ fileName, mimeType, content }) {
    const file = allocateTemporaryFile(fileName);
    file.create();
    file.write(content);
    return { uri: file.uri, fileName, mimeType };
  },

  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async clearAll() {
    deleteIfPresent(getTemporaryDirectory());
    deleteIfPresent(getImageDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
