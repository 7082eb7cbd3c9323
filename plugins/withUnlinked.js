const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

const asList = (names) => `[${names.map((name) => `'${name}'`).join(', ')}]`;

const replaceLine = (file, pattern, replacement) => {
  if (!pattern.test(file.contents)) {
    throw new Error(`withUnlinked: ${file.path} has no line like ${pattern}`);
  }
  file.contents = file.contents.replace(pattern, replacement);
};

const withUnlinkedPods = (config, names) =>
  withPodfile(config, (mod) => {
    replaceLine(
      mod.modResults,
      /use_expo_modules!.*/,
      `use_expo_modules!(exclude: ${asList(names)})`
    );
    replaceLine(
      mod.modResults,
      /use_native_modules!\(config_command.*/,
      `use_native_modules!(config_command + ${asList(names.flatMap((name) => ['--exclude', name]))})`
    );
    return mod;
  });

const withUnlinkedGradleProjects = (config, names) =>
  withSettingsGradle(config, (mod) => {
    replaceLine(
      mod.modResults,
      /(expoAutolinking\.exclude = .*\n)?expoAutolinking\.useExpoModules\(\)/,
      `expoAutolinking.exclude = ${asList(names)}\nexpoAutolinking.useExpoModules()`
    );
    replaceLine(
      mod.modResults,
      /\(expoAutolinking\.rnConfigCommand.*/,
      `(expoAutolinking.rnConfigCommand + ${asList(names.flatMap((name) => ['--exclude', name]))})`
    );
    return mod;
  });

/**
 * Keeps packages and local modules out of autolinking. The names are written
 * into the native projects, so Xcode and Gradle need no environment variable.
 * Each platform links Expo modules and React Native libraries separately.
 */
const withUnlinked = (config, { ios, android }) =>
  withUnlinkedGradleProjects(withUnlinkedPods(config, ios), android);

module.exports = withUnlinked;
