import { fileURLToPath } from 'node:url';
import preset from 'jest-expo/jest-preset.js';

const rootDir = fileURLToPath(new URL('../..', import.meta.url));

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir,
  roots: ['test/screens', 'test/stand-ins', 'apps/mobile', 'packages'],
  modulePathIgnorePatterns: ['<rootDir>/apps/mobile/dist/'],
  testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${rootDir}apps/mobile/babel.config.js`,
        caller: { name: 'metro', bundler: 'metro', platform },
        // Jest runs CommonJS, which has no import().
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // marked comes only as an ES module.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(marked|')),
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
});

// A first run compiles the whole app inside its first test.
export default { projects: ['ios', 'android'].map(project), testTimeout: 400_000 };
