const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    configFile: `${rootDir}/app/babel.config.js`,
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir,
    roots: ['<rootDir>/test/components'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel] },
    // FormatJS ships only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@formatjs|'),
    ),
    clearMocks: true,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/app/src/$1',
      // The sources, as Metro takes them. Babel cannot make worklets of the compiled package's callbacks.
      '^(react-native-gesture-handler)$': '$1/src',
      '^(react-native-gesture-handler)/jest-utils$': '$1/src/jestUtils',
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    setupFilesAfterEnv: ['<rootDir>/test/components/setup.ts'],
  };
}

module.exports = { rootDir, projects: [project('ios'), project('android')], testTimeout: 120_000 };
