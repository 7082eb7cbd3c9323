const { readFileSync, writeFileSync } = require('node:fs');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE =
  'react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

/**
 * The library numbers each button's PendingIntent by the millisecond, so when
 * two are drawn in the same one, the second cancels the first.
 * https://github.com/sAleksovski/react-native-android-widget/issues/154
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWidgetClickFix = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = require.resolve(SOURCE);
      const source = readFileSync(file, 'utf8');
      const fixed = source.replace(
        '(int) System.currentTimeMillis()',
        '(int) System.nanoTime()'
      );
      if (fixed !== source) writeFileSync(file, fixed);
      return mod;
    },
  ]);

module.exports = withWidgetClickFix;
