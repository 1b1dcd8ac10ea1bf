import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../scripts/prerequisites';

const FAILING_IMPACTS = ['serious', 'critical'];

// These concern the browser's document and keyboard, which a phone does not have.
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'scrollable-region-focusable'];

/** Saves screenshots/<name>.<project>.png, and fails the test on a serious accessibility fault. */
export async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, 'screenshots', `${name}.${test.info().project.name}.png`),
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const faults = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(faults, `accessibility faults of screen=${name}`).toEqual([]);
}
