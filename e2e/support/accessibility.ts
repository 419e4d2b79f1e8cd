import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Polls, because axe-core measures contrast wrongly while an element fades in. */
export async function expectNoSeriousViolations(page: Page) {
  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
}
