import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import WalletManager from 'react-native-wallet-manager';
import type { Tombstone } from '../../rules/types';
import { readCredentials } from './credentials';
import { walletPass } from './index';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'serial' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));
jest.mock('react-native-wallet-manager', () => ({
  __esModule: true,
  default: { addPassFromUrl: jest.fn() },
}));
jest.mock('./buildPass', () => ({ buildPass: () => new Uint8Array([1]) }));
jest.mock('./credentials');

const addPass = jest.mocked(WalletManager.addPassFromUrl);
const add = () => walletPass.addTombstone({} as Tombstone, 'Sam');

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(readCredentials)
    .mockReturnValue({ certificate: 'c', privateKey: 'k', intermediate: 'i' });
});

test('an added pass gives its serial number and leaves no file', async () => {
  addPass.mockImplementation(async (uri) => {
    expect(new File(uri).exists).toBe(true);
    return true;
  });
  expect(await add()).toEqual({ status: 'added', walletPassId: 'serial' });
  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  ['USER_CANCELLED', 'cancelled'],
  ['INVALID_PASS', 'refused'],
])('%s gives no id and leaves no file', async (code, status) => {
  addPass.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await add()).toEqual({ status });
  expect(Paths.cache.list()).toEqual([]);
});

test('with no certificate, Wallet is not opened', async () => {
  jest.mocked(readCredentials).mockReturnValue(null);
  expect(await add()).toEqual({ status: 'noCertificate' });
  expect(addPass).not.toHaveBeenCalled();
});

test('the picture is released whether or not it could be shared', async () => {
  const view = { current: null };
  jest.mocked(captureRef).mockResolvedValue('/tmp/card.png');
  expect(await walletPass.sharePicture(view)).toBe('shared');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///tmp/card.png',
    expect.anything()
  );
  jest.mocked(shareAsync).mockRejectedValue(new Error());
  expect(await walletPass.sharePicture(view)).toBe('refused');
  expect(jest.mocked(releaseCapture).mock.calls).toEqual([
    ['/tmp/card.png'],
    ['/tmp/card.png'],
  ]);
});
