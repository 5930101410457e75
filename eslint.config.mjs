import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Directories of src/, top first. A directory imports only from those after it. */
const LAYERS = [
    'navigators',
    'screens',
    'features',
    'hooks',
    'components',
    'redux',
    'api',
    'services',
    'i18n',
    'util',
    'constants'
];

const LAYER_RESTRICTIONS = {
    components: ['@/redux/*', '@/api/*', 'react-redux', '@reduxjs/*'],
    // The API client also runs in Node, for `npm run check:server`.
    api: ['react', 'react-native', 'react-native-*', 'react-redux', '@reduxjs/*']
};

const NATIVE_LIBRARIES = [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share'
];

const SOURCE_IMPORT_PATTERNS = [
    { regex: '(^|/)(dev|tests|scripts)/|^react-(dom|native-web)', message: 'Development code must not ship.' },
    { regex: '^\\.\\./\\.\\./', message: 'Import another directory through the @/ prefix.' },
    { regex: `^\\.\\./(${LAYERS.join('|')})/`, message: 'Import another layer through the @/ prefix.' },
    {
        regex: '^(lucide-react-native|@brazilian-utils/brazilian-utils)$',
        allowTypeImports: true,
        message: 'Metro does not tree-shake: import the subpath.'
    }
];

const NATIVE_IMPORT_PATTERNS = [
    { group: [...NATIVE_LIBRARIES, '@/services/native/*', './native/*'], message: 'Use PlatformServices.' },
    { regex: '^react-native$', importNames: ['AppState', 'Linking'], message: 'Use PlatformServices.' }
];

function restrictImports(...patterns) {
    return { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] }] };
}

function createLayerConfig(layer, layerIndex) {
    const upperLayers = LAYERS.slice(0, layerIndex).map((upperLayer) => `@/${upperLayer}/*`);
    return {
        files: [`src/${layer}/**`],
        ignores: TEST_FILES,
        rules: restrictImports(...NATIVE_IMPORT_PATTERNS, {
            group: ['@/App', ...upperLayers, ...(LAYER_RESTRICTIONS[layer] ?? [])],
            message: `src/${layer} must not depend on this module.`
        })
    };
}

export default defineConfig(
    { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
    js.configs.recommended,
    typescript.configs.strict,
    reactHooks.configs.flat.recommended,
    {
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }]
        }
    },
    {
        files: ['**/*.{js,mjs,cjs}'],
        languageOptions: { globals: globals.node },
        rules: { '@typescript-eslint/no-require-imports': 'off' }
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        extends: [typescript.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            ...restrictImports(...NATIVE_IMPORT_PATTERNS),
            // Reducers delete keys of Immer drafts.
            '@typescript-eslint/no-dynamic-delete': 'off',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                ...['URL', 'URLSearchParams'].map((name) => ({ name, message: 'Use react-native-url-polyfill.' })),
                ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'Use the API client.' })),
                ...['TextDecoder', 'crypto', 'structuredClone', 'Intl', 'window', 'document'].map((name) => ({
                    name,
                    message: 'Absent or incomplete in Hermes.'
                }))
            ],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now', message: 'Use PlatformServices.clock.' },
                { object: 'Math', property: 'random', message: 'Use PlatformServices.random.' },
                ...[
                    { object: 'AbortSignal', property: 'timeout' },
                    { object: 'AbortSignal', property: 'any' },
                    { object: 'signal', property: 'reason' },
                    { property: 'throwIfAborted' },
                    { property: 'groupBy' },
                    { property: 'toSorted' },
                    { property: 'formatToParts' },
                    { property: 'toLocaleString' }
                ].map((member) => ({ ...member, message: 'Absent or platform-dependent in React Native.' }))
            ],
            'no-restricted-syntax': [
                'error',
                { selector: "Literal[value='web']", message: 'src/ targets iOS and Android only.' }
            ]
        }
    },
    LAYERS.map(createLayerConfig),
    { files: ['src/services/native/**'], ignores: TEST_FILES, rules: restrictImports() }
);
