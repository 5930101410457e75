import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const NATIVE_PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof NATIVE_PLATFORMS)[number];

/** Runs a script of the react-native package and returns its stdout. Throws on a non-zero exit code. */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
    const { status, stdout } = spawnSync(
        process.execPath,
        [path.join('node_modules/react-native', scriptPath), ...args],
        {
            cwd: PROJECT_ROOT,
            encoding: 'utf8',
            stdio: ['ignore', 'pipe', 'inherit']
        }
    );
    if (status !== 0) {
        throw new Error(`${scriptPath} ${args.join(' ')} exited with code ${status}\n${stdout}`);
    }
    return stdout;
}

export function runReactNativeCli(args: string[]): string {
    return runReactNativeScript('cli.js', args);
}
