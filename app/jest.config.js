const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const ESM_ONLY = '@material|lucide-react-native|mediabunny';
const [, babel] = transform[SCRIPTS];
// These packages need no more than this, which takes a fraction of the time of Expo's preset.
const toCommonJs = {
  plugins: ['@babel/transform-export-namespace-from', '@babel/transform-modules-commonjs'],
};

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}', `<rootDir>/test/${platform}/*.test.{ts,tsx}`],
  setupFilesAfterEnv: ['<rootDir>/test/native/install.ts'],
  transform: {
    [`/node_modules/(${ESM_ONLY})/.+\\.m?js$`]: ['babel-jest', toCommonJs],
    [SCRIPTS]: ['babel-jest', { ...babel, caller: { ...babel.caller, platform } }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
  ),
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 60_000 };
