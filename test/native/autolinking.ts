import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { PrebuiltProject } from './prebuild';

type Platform = 'ios' | 'android';

export interface Linked {
  /** Expo modules and React Native libraries alike. */
  names: string[];
  /** Everything that autolinking reports about the Expo modules. */
  expoModules: string;
}

// Where each project's build file lists what to leave out.
const EXCLUSIONS = {
  ios: {
    file: 'ios/Podfile',
    expoModules: /use_expo_modules!\(exclude: (\[.*\])\)/,
    libraryArguments: /use_native_modules!\(config_command \+ (\[.*\])\)/,
  },
  android: {
    file: 'android/settings.gradle',
    expoModules: /expoAutolinking\.exclude = (\[.*\])\nexpoAutolinking\.use/,
    libraryArguments: /\(expoAutolinking\.rnConfigCommand \+ (\[.*\])\)/,
  },
};

/** Runs autolinking with the arguments that CocoaPods or Gradle would pass. */
export const linkedPackages = async (
  project: PrebuiltProject,
  platform: Platform
): Promise<Linked> => {
  const { file, expoModules, libraryArguments } = EXCLUSIONS[platform];
  const listAt = (pattern: RegExp): string[] =>
    JSON.parse(pattern.exec(project.read(file))![1]!.replaceAll("'", '"'));
  const autolink = async (...args: string[]) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), ...args, '--json'],
      { cwd: project.root }
    );
    return JSON.parse(stdout);
  };

  const [{ modules }, { dependencies }] = await Promise.all([
    autolink(
      'resolve',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
      ...listAt(expoModules).flatMap((name) => ['--exclude', name])
    ),
    autolink(
      'react-native-config',
      `--platform=${platform}`,
      ...listAt(libraryArguments)
    ),
  ]);
  return {
    names: [
      ...modules.map((module: { packageName: string }) => module.packageName),
      ...Object.keys(dependencies),
    ],
    expoModules: JSON.stringify(modules),
  };
};
