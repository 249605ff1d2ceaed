import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePickerAdapter } from '../PlatformAdapters';

export const filePicker: FilePickerAdapter = {
  async pickFile() {
    // No type filter: Android's providers give CSV files many MIME types, and hide those that are not listed.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.arrayBuffer() };
  },
};
