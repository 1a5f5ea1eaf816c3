const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = '@material|lucide-react-native';
const LARGE_AND_COMPILED = '/react-native/Libraries/Renderer/implementations/|/expo/virtual/streams';

/** Babel would take twice as long as the tests themselves. All that they need of its preset is EXPO_OS. */
function swc(platform, parser) {
  const optimizer = { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } };
  const options = { optimizer, useDefineForClassFields: false, react: { runtime: 'automatic' } };
  return [
    '@swc/jest',
    { jsc: { parser, target: 'es2022', transform: options }, swcrc: false, inputSourceMap: false },
  ];
}

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.{ts,tsx}', `<rootDir>/test/${platform}/*.test.{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/test/native/install.ts'],
    transform: {
      // It names a variable `module`, which SWC leaves to clash with CommonJS's own.
      '/expo-notifications/build/TopicSubscriptionModule\\.js$': transform['\\.[jt]sx?$'],
      '\\.ts$': swc(platform, { syntax: 'typescript' }),
      '\\.tsx$': swc(platform, { syntax: 'typescript', tsx: true }),
      '\\.m?js$': swc(platform, { syntax: 'flow', jsx: true, enums: true, components: true }),
    },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((rule) => rule.replace('(?!(', `(?!(${ESM_ONLY}|`)),
      LARGE_AND_COMPILED,
    ],
    // The library's own CommonJS build, which spares compiling it twice.
    moduleNameMapper: { '^mediabunny$': require.resolve('mediabunny') },
  };
}

// The first test of a file also waits for whatever React Native compiles on first use.
module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: 2, testTimeout: 180_000 };
