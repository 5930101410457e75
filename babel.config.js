const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
    // Without a version, Babel assumes @babel/runtime 7.0 and copies every newer helper into each module that uses it.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
    plugins: [
        ['module-resolver', { alias: { '@': './src' } }],
        // The worklets plugin must be the last entry.
        'react-native-worklets/plugin'
    ]
};
