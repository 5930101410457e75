const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Setting `nonInlinedRequires` replaces Metro's default list, which holds these modules. */
const FRAMEWORK_MODULES = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    transformer: {
        getTransformOptions: async () => ({
            transform: {
                experimentalImportSupport: false,
                inlineRequires: true,
                // Once inlined, one of RTK Query's imports resolves as a require() and bundles a second Redux Toolkit.
                nonInlinedRequires: [...FRAMEWORK_MODULES, '@reduxjs/toolkit']
            }
        })
    }
});
