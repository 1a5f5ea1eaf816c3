const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const ESM_ONLY = '@material|lucide-react-native';
const LARGE_AND_COMPILED = '/react-native/Libraries/Renderer/implementations/|/expo/virtual/streams';
const [, babel] = transform[SCRIPTS];

function project(platform) {
  const compile = ['babel-jest', { ...babel, caller: { ...babel.caller, platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.{ts,tsx}', `<rootDir>/test/${platform}/*.test.{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/test/native/install.ts'],
    transform: { [SCRIPTS]: compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((rule) => rule.replace('(?!(', `(?!(${ESM_ONLY}|`)),
      LARGE_AND_COMPILED,
    ],
    // The library's own CommonJS build, which spares compiling it twice.
    moduleNameMapper: { '^mediabunny$': require.resolve('mediabunny') },
  };
}

// The first test of a file also waits for whatever React Native compiles on first use.
module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: '100%', testTimeout: 180_000 };
