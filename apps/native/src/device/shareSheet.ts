import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareSheet } from '../lib/services';

function getExportFile(): File {
  return new File(Paths.cache, 'jabstep-export.json');
}

export const shareSheet: ShareSheet = {
  // expo-sharing only shares files.
  async shareText(message) {
    await Share.share({ message });
  },

  async shareDataExport(json) {
    const file = getExportFile();
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Android may still be reading the file when `shareAsync` resolves, so it is deleted later.
  deleteDataExport() {
    const file = getExportFile();
    if (file.exists) file.delete();
  },

  async shareViewAsImage(view) {
    const path = await captureRef(view, { format: 'png' });
    await shareAsync(path, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
