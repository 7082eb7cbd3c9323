import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BACKUP_MIME_TYPE, type BackupFile } from './types';

const copies = (): Directory => new Directory(Paths.cache, 'backups');

const newCopy = (name: string): File => {
  const folder = copies();
  folder.create({ idempotent: true });
  return new File(folder, name);
};

export const backupFile: BackupFile = {
  pick: async () => {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // iOS always hands over a copy. Android's is the user's own file.
    if (Platform.OS === 'ios')
      await file.move(newCopy('picked'), { overwrite: true });
    return { size: asset.size, read: () => file.bytes() };
  },

  deliver: async (name, bytes) => {
    const file = newCopy(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: BACKUP_MIME_TYPE,
      UTI: 'public.json',
    });
    return 'offered';
  },

  removeCopies: () => {
    const folder = copies();
    if (folder.exists) folder.delete();
  },
};
