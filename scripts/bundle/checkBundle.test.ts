import { findBundleViolations, MAX_ANDROID_BYTECODE_SIZE } from './checkBundle';

const report = {
    bytecodeSize: MAX_ANDROID_BYTECODE_SIZE,
    sourcePaths: ['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js']
};

test('accepts app and library modules at the size limit', () => {
    expect(findBundleViolations('android', report)).toEqual([]);
});

test('rejects Android bytecode one byte over the limit', () => {
    const violations = findBundleViolations('android', { ...report, bytecodeSize: 4_187_001 });
    expect(violations).toEqual([expect.stringContaining('4187001')]);
});

test.each([
    'dev/fakeServer.ts',
    'tests/support/renderApp.tsx',
    'src/api/httpClient.test.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-dom/index.js'
])('rejects a bundle that contains %s', (sourcePath) => {
    const violations = findBundleViolations('ios', { ...report, sourcePaths: [...report.sourcePaths, sourcePath] });
    expect(violations).toEqual([expect.stringContaining(sourcePath)]);
});

test('rejects a source map that does not list the app', () => {
    const violations = findBundleViolations('ios', { ...report, sourcePaths: [] });
    expect(violations).toEqual([expect.stringContaining('src/App.tsx')]);
});
