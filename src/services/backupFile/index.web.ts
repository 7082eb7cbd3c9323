import { getDocumentAsync } from 'expo-document-picker';
import { BACKUP_MIME_TYPE, type BackupFile } from './types';

const downloads: string[] = [];

export const backupFile: BackupFile = {
  pick: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return {
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  deliver: (name, bytes) => {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([bytes], { type: BACKUP_MIME_TYPE })
    );
    downloads.push(link.href);
    link.click();
    return Promise.resolve('saved');
  },

  removeCopies: () => {
    for (const url of downloads.splice(0)) URL.revokeObjectURL(url);
  },
};
