import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY = path.resolve(__dirname, '../..');

/** Pass this to `beforeAll`: a prebuild is slow on a busy machine. */
export const PREBUILD_TIMEOUT_MS = 180_000;

/** The one file of a package that prebuild edits. */
export const PATCHED_SOURCE =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

const NOT_COPIED = /^(\..*|node_modules|ios|android|dist|build|test-results)$/;

export interface PrebuiltProject {
  root: string;
  /** Paths are relative to the root: `ios/Lives/Info.plist`. */
  read: (file: string) => string;
  has: (file: string) => boolean;
  remove: () => void;
}

/** Generates both native projects in a temporary copy of the repository. */
export const prebuild = async (
  env: Record<string, string> = {}
): Promise<PrebuiltProject> => {
  const root = realpathSync(mkdtempSync(path.join(tmpdir(), 'lives-native-')));
  const inCopy = (file: string): string => path.join(root, file);
  const remove = (): void => rmSync(root, { recursive: true, force: true });

  try {
    for (const entry of readdirSync(REPOSITORY)) {
      if (NOT_COPIED.test(entry)) continue;
      cpSync(path.join(REPOSITORY, entry), inCopy(entry), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY, 'node_modules'), inCopy('node_modules'));
    // The plugin finds this nearer copy, and leaves the checkout's packages alone.
    cpSync(
      path.join(REPOSITORY, PATCHED_SOURCE),
      inCopy(`plugins/${PATCHED_SOURCE}`)
    );
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
      {
        cwd: root,
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          LIVES_NATIVE_EXTRAS: '1',
          ...env,
        },
      }
    );
  } catch (error) {
    remove();
    throw error;
  }

  return {
    root,
    read: (file) => readFileSync(inCopy(file), 'utf8'),
    has: (file) => existsSync(inCopy(file)),
    remove,
  };
};
