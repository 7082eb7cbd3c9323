import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import type { Tombstone } from '../../rules/types';
import { walletPass } from './index';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'serial' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

const add = () =>
  walletPass.addTombstone({ epitaph: 'Ended.' } as Tombstone, 'Sam');

test('the pass goes to the share sheet, needs no certificate and leaves no file', async () => {
  let shared: Uint8Array = new Uint8Array();
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    shared = await new File(uri).bytes();
  });
  expect(await add()).toEqual({ status: 'shared', walletPassId: 'serial' });
  expect(strFromU8(unzipSync(shared)['pass.json']!)).toContain('Ended.');
  expect(Paths.cache.list()).toEqual([]);
});

test('a share sheet that fails is a refusal', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error());
  expect(await add()).toEqual({ status: 'refused' });
  expect(Paths.cache.list()).toEqual([]);
});
