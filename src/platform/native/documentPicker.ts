import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple }) {
    const result = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return (result.assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType || 'application/octet-stream',
    }));
  },
};
