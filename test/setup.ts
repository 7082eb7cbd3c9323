jest.mock('expo-sqlite', () => require('./standIns/expoSqlite'));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
require('react-native-gesture-handler/jestSetup');
for (const picker of [
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}`,
    () => ({})
  );
}
