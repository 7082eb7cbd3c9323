import type { KeptNickname } from '../rules/nickname';
import type { Sql } from './connection';

export const readKeptNicknames = (sql: Sql): Promise<KeptNickname[]> =>
  sql.json('SELECT json_group_array(json(json)) FROM nicknames');

export const writeKeptNickname = async (
  sql: Sql,
  kept: KeptNickname
): Promise<void> => {
  await sql.run(
    'REPLACE INTO nicknames (contactId, json) VALUES (?, ?)',
    kept.contactId,
    JSON.stringify(kept)
  );
};

export const deleteKeptNickname = async (
  sql: Sql,
  contactId: string
): Promise<void> => {
  await sql.run('DELETE FROM nicknames WHERE contactId = ?', contactId);
};
