import { safeParse, type BaseIssue } from 'valibot';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';
import { backupSchema } from './backupSchema';

/** Its message names the cause and the record, in the user's words. */
export class BadBackup extends Error {}

const NOT_A_BACKUP = 'This file is not a Lives backup.';
const LONGEST_QUOTE = 40;

const RECORD_NAMES: Partial<Record<string, string>> = {
  settings: 'Settings',
  people: 'Person',
  events: 'Event',
  causeTags: 'Cause',
  tombstones: 'Tombstone',
};

const quote = (value: unknown): string => {
  if (typeof value === 'object' && value !== null)
    return Array.isArray(value) ? 'a list' : 'a record';
  if (typeof value !== 'string') return String(value);
  return `“${value.slice(0, LONGEST_QUOTE)}${value.length > LONGEST_QUOTE ? '…' : ''}”`;
};

const describeIssue = ({ path, type, message }: BaseIssue<unknown>): string => {
  const keys = (path ?? []).map(({ key }) => key);
  const [section, index] = keys;
  const field = keys.at(-1);
  const value = path?.at(-1)?.value;
  const name = keys.length > 1 ? RECORD_NAMES[String(section)] : 'The file';
  const record = typeof index === 'number' ? `${name} ${index + 1}` : name;

  if (type === 'raw_transform') return `${record}: ${message}.`;
  if (value === undefined) return `${record} has no ${quote(field)}.`;
  const subject = typeof field === 'string' ? `: ${quote(field)}` : '';
  return `${record}${subject} is ${quote(value)}, but must be ${message}.`;
};

const decode = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BadBackup(
      'This file is not UTF-8 text, so it is damaged or not a Lives backup.'
    );
  }
};

const parseJson = (text: string): unknown => {
  if (text.trim() === '') throw new BadBackup('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new BadBackup(
      text.trimStart().startsWith('{')
        ? 'This file is cut short or damaged. Copy or export it again.'
        : NOT_A_BACKUP
    );
  }
};

/** Comes before the schema, which a newer file need not fit. */
const checkFormat = (json: unknown): void => {
  const { format, version } = (json ?? {}) as Record<string, unknown>;
  if (format !== BACKUP_FORMAT) throw new BadBackup(NOT_A_BACKUP);
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new BadBackup(
      'This backup is from a newer version of Lives. Update the app to import it.'
    );
};

const checkUnique = (record: string, field: string, ids: string[]): void => {
  const places = new Map<string, number>();
  ids.forEach((id, index) => {
    const first = places.get(id);
    if (first !== undefined)
      throw new BadBackup(
        `${record} ${index + 1} has the same ${field} as ${record.toLowerCase()} ${first + 1}.`
      );
    places.set(id, index);
  });
};

const checkLinks = (backup: Backup): void => {
  const idsOf = (records: { id: string }[]): string[] =>
    records.map(({ id }) => id);
  checkUnique('Person', 'id', idsOf(backup.people));
  checkUnique('Event', 'id', idsOf(backup.events));
  checkUnique('Cause', 'id', idsOf(backup.causeTags));
  checkUnique(
    'Tombstone',
    'person',
    backup.tombstones.map(({ personId }) => personId)
  );

  const people = new Set(idsOf(backup.people));
  const checkOwners = (record: string, owned: { personId: string }[]): void => {
    const orphan = owned.findIndex(({ personId }) => !people.has(personId));
    if (orphan >= 0)
      throw new BadBackup(
        `${record} ${orphan + 1} belongs to a person who is not in the file.`
      );
  };
  checkOwners('Event', backup.events);
  checkOwners('Tombstone', backup.tombstones);
};

/** Checks the whole file, but never judges its history by the logging rules. */
export const parseBackup = (bytes: Uint8Array): Backup => {
  const json = parseJson(decode(bytes));
  checkFormat(json);
  const result = safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw new BadBackup(describeIssue(result.issues[0]));
  checkLinks(result.output);
  return result.output;
};
