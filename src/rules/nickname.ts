import type { Person } from './types';

/** What the app needs to give a contact its own nickname back. */
export interface KeptNickname {
  contactId: string;
  contactName: string;
  original: string | null;
  /** The last text and the next: after a crash the field may hold either. */
  written: string[];
  /** Putting it back failed, and the user has seen the original. */
  shown: boolean;
}

export const livesNickname = ({
  lives,
  maxLives,
}: Pick<Person, 'lives' | 'maxLives'>): string => `${lives}/${maxLives}`;

export const wasWrittenByApp = (
  nickname: string | null,
  { written }: KeptNickname
): nickname is string => nickname !== null && written.includes(nickname);

/** What to keep before a write. A nickname typed since is the new original. */
export const keptBeforeWriting = (
  contact: { id: string; name: string; nickname: string | null },
  text: string,
  earlier: KeptNickname | undefined
): KeptNickname => {
  const { id, name, nickname } = contact;
  const kept = { contactId: id, contactName: name, shown: false };
  return earlier && wasWrittenByApp(nickname, earlier)
    ? { ...kept, original: earlier.original, written: [nickname, text] }
    : { ...kept, original: nickname, written: [text] };
};
