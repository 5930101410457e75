import path from 'node:path';

import { NATIVE_PLATFORMS } from '../native/reactNativeCli';
import { buildBundle } from './buildBundle';
import { findBundleViolations } from './checkBundle';

for (const platform of NATIVE_PLATFORMS) {
    const report = buildBundle(platform);
    console.log(
        `${platform}: ${report.bytecodeSize.toLocaleString('en-US')} bytes of bytecode from ` +
            `${report.sourcePaths.length} modules (${path.relative('.', report.bytecodePath)})`
    );
    for (const violation of findBundleViolations(platform, report)) {
        console.error(`${platform}: ${violation}`);
        process.exitCode = 1;
    }
}
