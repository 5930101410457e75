import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
    NATIVE_PLATFORMS,
    PROJECT_ROOT,
    runReactNativeCli,
    runReactNativeScript,
    type NativePlatform
} from './reactNativeCli';

interface PackageManifest {
    name: string;
    dependencies?: Record<string, string>;
    codegenConfig?: { name: string };
}

interface AutolinkingConfig {
    project: Partial<Record<NativePlatform, object | null>>;
    dependencies: Record<string, { platforms: Partial<Record<NativePlatform, object | null>> }>;
}

function readManifest(packageDirectory: string): PackageManifest {
    return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8')) as PackageManifest;
}

function hasNativeCode(packageDirectory: string): boolean {
    return (
        existsSync(path.join(packageDirectory, 'android')) ||
        readdirSync(packageDirectory).some((fileName) => fileName.endsWith('.podspec'))
    );
}

/** Inspects the installed files, so that the result is independent of the autolinking under test. */
function listNativeDependencies(): PackageManifest[] {
    return Object.keys(readManifest(PROJECT_ROOT).dependencies ?? {})
        .filter((packageName) => packageName !== 'react-native')
        .map((packageName) => path.join(PROJECT_ROOT, 'node_modules', packageName))
        .filter(hasNativeCode)
        .map(readManifest);
}

/** Runs codegen into build/ and returns the generated files' and directories' names, without extensions. */
function runCodegen(platform: NativePlatform): Set<string> {
    const outputDirectory = path.join(PROJECT_ROOT, 'build/codegen', platform);
    rmSync(outputDirectory, { recursive: true, force: true });
    runReactNativeScript('scripts/generate-codegen-artifacts.js', ['-p', '.', '-t', platform, '-o', outputDirectory]);
    const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    return new Set(outputPaths.map((outputPath) => path.parse(outputPath).name));
}

function checkPlatform(platform: NativePlatform, config: AutolinkingConfig, dependencies: PackageManifest[]): string[] {
    const violations = config.project[platform] ? [] : ['the native project was not found'];
    const generatedNames = runCodegen(platform);
    for (const { name, codegenConfig } of dependencies) {
        if (!config.dependencies[name]?.platforms[platform]) {
            violations.push(`${name} is not autolinked`);
        }
        if (codegenConfig && !generatedNames.has(codegenConfig.name)) {
            violations.push(`codegen did not generate ${codegenConfig.name} for ${name}`);
        }
    }
    return violations;
}

const nativeDependencies = listNativeDependencies();
const autolinkingConfig = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;

for (const platform of NATIVE_PLATFORMS) {
    const violations = checkPlatform(platform, autolinkingConfig, nativeDependencies);
    if (violations.length === 0) {
        console.log(`${platform}: ${nativeDependencies.length} native dependencies are autolinked, and codegen passed`);
    } else {
        console.error(violations.map((violation) => `${platform}: ${violation}`).join('\n'));
        process.exitCode = 1;
    }
}
