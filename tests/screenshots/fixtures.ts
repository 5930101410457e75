import AxeBuilder from '@axe-core/playwright';

import { SETTINGS_KEY } from '../../dev/preview/previewDevice';
import { test as browserTest, expect } from '../browser/support/fixtures';

export { expect };

export const LONG_NAME = 'Cooperativa Agroindustrial dos Produtores Rurais do Vale do São Francisco Ltda ME';
export const LARGE_AMOUNT_CENTS = 99_999_999_999;

const ANIMATION_TIMEOUT_MS = 600;

interface Fixtures {
    fontScale: number;
    /** Writes build/screenshots/<project>/<name>.png, and fails the test on a serious or critical axe violation. */
    capture: (name: string) => Promise<void>;
}

export const test = browserTest.extend<Fixtures>({
    fontScale: [1, { option: true }],

    async page({ page, fontScale }, provide) {
        await page.addInitScript(([key, settings]) => (sessionStorage[key] ??= settings), [
            SETTINGS_KEY,
            JSON.stringify({ fontScale })
        ] as const);
        await provide(page);
    },

    capture: ({ page }, provide, { project }) =>
        provide(async (name) => {
            await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
            await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
            // Keyboard focus on a scroll container is a browser concern with no counterpart on a phone.
            const axe = new AxeBuilder({ page }).setLegacyMode().disableRules('scrollable-region-focusable');
            const violations = (await axe.analyze()).violations
                .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                .flatMap(({ id, nodes }) =>
                    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
                );
            expect.soft(violations, `axe violations in ${name}`).toEqual([]);
        })
});
