// Stands in for expo-file-system, expo-document-picker and expo-sharing alike:
//
//   jest.mock('expo-file-system', () => require('…/standIns/backupFiles'));
import { Platform } from 'react-native';

const APP = 'file:///app/';

export const phone = {
  files: new Map<string, Uint8Array>(),
  /** What the share sheet was given, by file name. */
  shared: new Map<string, Uint8Array>(),
  /** What the user picks next; null cancels. */
  toPick: null as { bytes: Uint8Array; size?: number } | null,
  sharingFails: false,
  diskIsFull: false,
  reads: 0,

  appFiles: () => [...phone.files.keys()].filter((uri) => uri.startsWith(APP)),
  reset: () => {
    phone.files.clear();
    phone.shared.clear();
    Object.assign(phone, {
      toPick: null,
      sharingFails: false,
      diskIsFull: false,
      reads: 0,
    });
  },
};

const folders = new Set<string>();
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { cache: `${APP}cache` };

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Already exists');
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('Does not exist');
    for (const uri of phone.files.keys())
      if (uri.startsWith(`${this.uri}/`)) phone.files.delete(uri);
  }
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  create({ overwrite = false } = {}) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, '')))
      throw new Error('No such folder');
    if (phone.files.has(this.uri) && !overwrite)
      throw new Error('Already exists');
    phone.files.set(this.uri, new Uint8Array());
  }
  write(bytes: Uint8Array) {
    if (phone.diskIsFull) throw new Error('No space left on device');
    phone.files.set(this.uri, bytes);
  }
  async bytes() {
    phone.reads++;
    if (!phone.files.has(this.uri)) throw new Error('Does not exist');
    return phone.files.get(this.uri);
  }
  async move(to: File, options) {
    to.create(options);
    to.write(phone.files.get(this.uri)!);
    phone.files.delete(this.uri);
    this.uri = to.uri;
  }
}

/** iOS copies the file into the app's inbox; Android points at the original. */
export const getDocumentAsync = async () => {
  if (!phone.toPick) return { canceled: true, assets: null };
  const { bytes, size = bytes.length } = phone.toPick;
  const uri =
    Platform.OS === 'ios'
      ? `${APP}tmp/Inbox/download.bin`
      : 'content://downloads/7';
  phone.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, size, name: 'download.bin' }] };
};

/** Like the real one, it resolves in the same way when the user cancels. */
export const shareAsync = async (uri: string) => {
  if (phone.sharingFails) throw new Error('Failed to share the file');
  phone.shared.set(uri.split('/').at(-1)!, phone.files.get(uri)!);
};
