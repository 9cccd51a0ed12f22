// A zone west of UTC with daylight saving time exposes calendar dates that pass through UTC.
process.env.TZ = 'America/New_York';

const PLATFORM_INDEPENDENT_TESTS = '/__tests__/(utils|theme|services/(api|live|logs|offline))/';

// Name prefixes of the packages that publish ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  'lucide-react-native',
  'victory-[a-z-]+/es/',
];

function createProject(platform, testPathIgnorePatterns = []) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/__tests__/**/*.test?(.${platform}).ts?(x)`],
    testPathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', [PLATFORM_INDEPENDENT_TESTS])],
  // React Native loads modules lazily, so with a cold cache Babel runs inside the first test.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
};
