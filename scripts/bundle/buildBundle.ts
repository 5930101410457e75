import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runReactNativeCli, type NativePlatform } from '../native/reactNativeCli';

export interface BundleReport {
    bytecodePath: string;
    bytecodeSize: number;
    /** The source map's modules, as POSIX paths relative to the project root. */
    sourcePaths: string[];
}

/** The locations that React Native's Gradle plugin and Xcode script use. */
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe'
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
    const hermescPath = HERMESC_PATHS[process.platform];
    if (!hermescPath) {
        throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
    }
    execFileSync(
        path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', hermescPath),
        ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath],
        { stdio: 'inherit' }
    );
}

function readSourcePaths(sourceMapPath: string): string[] {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
    return sources.map((source) =>
        path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)).replaceAll(path.sep, '/')
    );
}

/** Builds the Metro release bundle for `platform` in build/<platform>/ and compiles it to Hermes bytecode. */
export function buildBundle(platform: NativePlatform): BundleReport {
    const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=true',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`
    ]);
    compileBytecode(bundlePath, bytecodePath);
    return { bytecodePath, bytecodeSize: statSync(bytecodePath).size, sourcePaths: readSourcePaths(sourceMapPath) };
}
