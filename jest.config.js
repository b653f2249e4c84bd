const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.(m?js|ts)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  // These packages ship as ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!(uuid|@exodus|@noble|@point-of-sale|postal-mime)/)',
  ],
};

module.exports = {
  // The first native render transforms react-native lazily.
  testTimeout: 120000,
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      roots: ['src', 'functions/src', 'dev', 'test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(emulator|bundle|native)\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      roots: ['test'],
      testMatch: ['**/*.emulator.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'bundle',
      roots: ['test'],
      testMatch: ['**/*.bundle.test.ts'],
    },
    '<rootDir>/test/native/jest.config.js',
  ],
};
