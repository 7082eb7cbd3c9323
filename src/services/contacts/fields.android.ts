import type { Contact, ExistingExtraName } from 'expo-contacts';

// The nickname is one row among a contact's extra names. Rows with another
// label are maiden names, initials and the like.
const NICKNAME_LABEL = 'default';

const nicknameRow = async (
  contact: Contact
): Promise<ExistingExtraName | undefined> =>
  (await contact.getExtraNames()).find(
    ({ label }) => !label || label === NICKNAME_LABEL
  );

/** Null when there is no such contact, whatever the library's type says. */
export const readName = (contact: Contact): Promise<string | null> =>
  contact.getFullName();

export const readNickname = async (contact: Contact): Promise<string | null> =>
  (await nicknameRow(contact))?.name || null;

export const writeNickname = async (
  contact: Contact,
  nickname: string | null
): Promise<void> => {
  const row = await nicknameRow(contact);
  if (nickname === null) {
    // The whole row: native code refuses the bare id that the type allows.
    if (row) await contact.deleteExtraName(row);
    return;
  }
  // Left without a label, the row would be saved as "other".
  const fields = { label: NICKNAME_LABEL, name: nickname };
  if (row) await contact.updateExtraName({ id: row.id, ...fields });
  else await contact.addExtraName(fields);
};
