import type { NativePlatform } from '../native/reactNativeCli';
import type { BundleReport } from './buildBundle';

export const MAX_ANDROID_BYTECODE_SIZE = 4_187_000;

const APP_SOURCE_PATH = 'src/App.tsx';
const DEVELOPMENT_PATH_PATTERNS = [
    /^(dev|tests|scripts)\//,
    /^src\/.*\.test\.tsx?$/,
    /(^|\/)node_modules\/(react-native-web|react-dom)\//
];

/** Returns one message per reason why the bundle must not be released. */
export function findBundleViolations(
    platform: NativePlatform,
    { bytecodeSize, sourcePaths }: Omit<BundleReport, 'bytecodePath'>
): string[] {
    const violations = sourcePaths
        .filter((sourcePath) => DEVELOPMENT_PATH_PATTERNS.some((pattern) => pattern.test(sourcePath)))
        .map((sourcePath) => `development module ${sourcePath} is bundled`);
    // A change in the source map's path format would otherwise make the patterns above match nothing.
    if (!sourcePaths.includes(APP_SOURCE_PATH)) {
        violations.push(`the source map does not list ${APP_SOURCE_PATH}`);
    }
    if (platform === 'android' && bytecodeSize > MAX_ANDROID_BYTECODE_SIZE) {
        violations.push(`bytecode size ${bytecodeSize} exceeds the limit of ${MAX_ANDROID_BYTECODE_SIZE} bytes`);
    }
    return violations;
}
