import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildPreview } from '../../../dev/preview/server/previewServer';

/** playwright.config.ts sets BROWSER_RUN_DIRECTORY. */
export function getBuildDirectory(): string {
    return path.join(String(process.env.BROWSER_RUN_DIRECTORY), 'preview');
}

/** Builds the preview once for the run, and returns the teardown. */
export default async function setUpRun() {
    await buildPreview(getBuildDirectory());
    return () => rm(getBuildDirectory(), { recursive: true });
}
