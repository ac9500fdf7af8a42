import preset from 'jest-expo/jest-preset.js';

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/components'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/dev/testing/seedProperties.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|lucide-react-native|@shopify|standard-navigation|gifted-charts))',
  ],
  testTimeout: 30_000,
  maxWorkers: 2,
};
