import { SNAPSHOT, TAP } from '../../../test/sharedCopySamples';
import { createSharedCopyStandIn } from '../../../test/standIns/sharedCopyModule';
import type { SharedCopyStandIn } from '../../../test/standIns/sharedCopyModule';
import { sharedCopy } from '.';
import { sharedCopy as inBrowser } from './index.web';

let mockFiles: SharedCopyStandIn | null = null;
jest.mock('./nativeModule', () => ({
  get nativeModule() {
    return mockFiles;
  },
}));

const onPhone = () => {
  const files = createSharedCopyStandIn();
  mockFiles = files;
  return {
    copy: sharedCopy,
    put: (name: string, text: string) => files.inbox.set(name, text),
    published: () => files.snapshot,
  };
};

const onWeb = () => {
  const items: Record<string, string> = Object.create({
    getItem: (key: string) => items[key] ?? null,
    setItem: (key: string, text: string) => (items[key] = text),
    removeItem: (key: string) => delete items[key],
  });
  Object.defineProperty(globalThis, 'localStorage', {
    value: items,
    configurable: true,
  });
  return {
    copy: inBrowser,
    put: (name: string, text: string) => (items[`shared/inbox/${name}`] = text),
    published: () => JSON.parse(items['shared/snapshot.json'] ?? 'null'),
  };
};

describe.each([
  ['phone', onPhone],
  ['web', onWeb],
])('the shared copy on the %s', (_name, setUp) => {
  it('publishes the snapshot, which is no part of the inbox', async () => {
    const { copy, published } = setUp();
    await copy.publish(SNAPSHOT);
    expect(published()).toEqual(SNAPSHOT);
    expect(await copy.readInbox()).toEqual([]);
  });

  it('reads past a malformed file and names it for removal', async () => {
    const { copy, put } = setUp();
    put('half.json', '{"version":1,"i');
    put('tap-1.json', JSON.stringify(TAP));
    expect(await copy.readInbox()).toEqual([
      { name: 'half.json', tap: null },
      { name: 'tap-1.json', tap: TAP },
    ]);
  });

  it('keeps a tap that arrives between reading and removing', async () => {
    const { copy, put } = setUp();
    put('early.json', JSON.stringify(TAP));
    const read = await copy.readInbox();
    put('late.json', JSON.stringify(TAP));
    await copy.removeFromInbox(read.map(({ name }) => name));
    expect(await copy.readInbox()).toEqual([{ name: 'late.json', tap: TAP }]);
  });

  it('erases the snapshot and the inbox', async () => {
    const { copy, put, published } = setUp();
    await copy.publish(SNAPSHOT);
    put('tap-1.json', JSON.stringify(TAP));
    await copy.erase();
    expect(published()).toBeNull();
    expect(await copy.readInbox()).toEqual([]);
  });
});

it('hears of taps until told to stop', () => {
  onPhone();
  const listener = jest.fn();
  const stop = sharedCopy.onTap(listener);
  mockFiles!.tapOutside(TAP);
  stop();
  mockFiles!.tapOutside(TAP);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('does nothing in a build without the native module', async () => {
  mockFiles = null;
  sharedCopy.onTap(jest.fn())();
  await sharedCopy.publish(SNAPSHOT);
  await sharedCopy.removeFromInbox(['tap-1.json']);
  await sharedCopy.erase();
  expect(await sharedCopy.readInbox()).toEqual([]);
});
