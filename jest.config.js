const ESM_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    '@marceloterreiro',
    '@dr.pogodin',
    '@noble',
    'immer',
    'ky',
    'lucide-react-native',
    'otpauth',
    'react-redux',
    'standard-navigation'
];

const baseProject = {
    transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`]
};

function createPlatformProject(platform, testMatch) {
    return {
        ...baseProject,
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        resolver: 'react-native-reanimated/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
        testMatch
    };
}

module.exports = {
    testTimeout: 60_000,
    maxWorkers: '100%',
    projects: [
        createPlatformProject('ios', ['<rootDir>/(src|tests)/**/*.test.ts?(x)']),
        createPlatformProject('android', [
            '<rootDir>/tests/(acceptance|platform)/**/*.test.ts?(x)',
            '<rootDir>/src/services/native/**/*.test.ts'
        ]),
        { ...baseProject, displayName: 'tools', testMatch: ['<rootDir>/(dev|scripts)/**/*.test.ts'] }
    ]
};
