import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** The libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/**
 * In a browser, worklets are plain functions. Babel is needed only for the callers of the Reanimated hooks that
 * derive their dependencies from a worklet's closure.
 */
const workletsPlugin: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    transform: {
        filter: {
            id: { include: /\.[jt]sx?$/, exclude: /node_modules\/(\.vite|react-native-(reanimated|worklets))\// },
            code: /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\b/
        },
        async handler(code, id) {
            const result = await transformAsync(code, {
                filename: id,
                babelrc: false,
                configFile: false,
                sourceMaps: true,
                parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
                plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
            });
            return { code: result?.code ?? code, map: result?.map };
        }
    }
};

/** Paths resolve against the working directory, which npm sets to the project's root. */
export function createViteConfig(mode: 'development' | 'production', outputDirectory?: string): InlineConfig {
    return {
        configFile: false,
        mode,
        root: path.resolve('dev/preview'),
        cacheDir: path.resolve('node_modules/.vite'),
        logLevel: 'warn',
        clearScreen: false,
        define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
        plugins: [workletsPlugin],
        resolve: {
            alias: [
                { find: /^react-native$/, replacement: 'react-native-web' },
                { find: '@', replacement: path.resolve('src') }
            ],
            extensions: EXTENSIONS
        },
        // Beyond these directories Vite serves imported modules only, so never the fake server's private key.
        server: { fs: { allow: ['dev/preview', 'src', 'node_modules'].map((directory) => path.resolve(directory)) } },
        optimizeDeps: {
            rolldownOptions: {
                resolve: { extensions: EXTENSIONS },
                moduleTypes: MODULE_TYPES,
                plugins: [workletsPlugin]
            }
        },
        build: {
            outDir: outputDirectory,
            emptyOutDir: false,
            // Keeps function names in stack traces and profiles.
            minify: false,
            chunkSizeWarningLimit: Infinity,
            reportCompressedSize: false,
            // The libraries' 'use client' directives mean nothing without server components.
            rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } }
        }
    };
}
