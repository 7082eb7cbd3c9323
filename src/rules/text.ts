import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Refusal } from './refusals';

export const TEXT_FIELDS = {
  name: { label: 'name', limit: 40, required: true },
  note: { label: 'note', limit: 280, required: false },
  causeTag: { label: 'cause', limit: 30, required: false },
  cause: { label: 'cause', limit: 60, required: false },
  epitaph: { label: 'epitaph', limit: 140, required: true },
} as const;

export type TextFieldName = keyof typeof TEXT_FIELDS;

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

// SQLite ends text at a NUL, and UTF-8 cannot hold half a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Counts what a reader sees as one character: 👨‍👩‍👧‍👦 is 1. */
export const countCharacters = (text: string): number => countGraphemes(text);

export const hasVisibleText = (text: string): boolean => VISIBLE.test(text);

/** The form in which text is checked and saved. A note stays as typed. */
export const tidyText = (field: TextFieldName, text: string): string =>
  field === 'note' ? text : text.trim();

export const textRefusal = (field: TextFieldName, typed: string): Refusal => {
  const { label, limit, required } = TEXT_FIELDS[field];
  const text = tidyText(field, typed);
  if (required && !hasVisibleText(text)) return `The ${label} cannot be empty`;
  if (text.length > limit && countCharacters(text) > limit)
    return `The ${label} is over ${limit} characters`;
  return UNSTORABLE.test(text)
    ? `The ${label} has a character that cannot be saved`
    : null;
};

/** What is typed for a moment: its note, then its cause. */
export const momentTextRefusal = ({
  note,
  causeTag,
}: Record<'note' | 'causeTag', string>): Refusal =>
  textRefusal('note', note) ?? textRefusal('causeTag', causeTag);

/** For searching: no accents, no letter case. */
export const searchForm = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
