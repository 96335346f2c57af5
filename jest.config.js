const preset = require('jest-expo/android/jest-preset');

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/__tests__/**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
};
