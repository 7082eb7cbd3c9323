jest.mock('expo-sqlite', () => require('./standIns/expoSqlite'));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
