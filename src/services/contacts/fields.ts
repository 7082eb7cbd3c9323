import type { Contact } from 'expo-contacts';

// iOS. Android's twin is fields.android.ts.

/** Null when there is no such contact. */
export const readName = (contact: Contact): Promise<string | null> =>
  contact.getFullName().catch((error: { code?: string }) => {
    if (error.code === 'ERR_CONTACT_NOT_FOUND') return null;
    throw error as Error;
  });

export const readNickname = (contact: Contact): Promise<string | null> =>
  contact.getNickname();

export const writeNickname = async (
  contact: Contact,
  nickname: string | null
): Promise<void> => {
  await contact.setNickname(nickname);
};
