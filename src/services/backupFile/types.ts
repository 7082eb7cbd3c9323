export const BACKUP_MIME_TYPE = 'application/json';

export interface PickedFile {
  /** Known before reading, though not every Android provider tells. */
  size: number | undefined;
  read: () => Promise<Uint8Array>;
}

/** A share sheet does not say whether it was cancelled, so `offered` is no proof. */
export type Delivery = 'saved' | 'offered';

export interface BackupFile {
  /** Null if the user picks nothing. */
  pick: () => Promise<PickedFile | null>;
  deliver: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<Delivery>;
  /** Removes every copy that picking or delivering made in the app's folders. */
  removeCopies: () => void;
}
