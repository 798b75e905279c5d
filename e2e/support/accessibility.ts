import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Rules about the HTML document and keyboard scrolling, neither of which a phone has. */
const DOCUMENT_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

/** Fails the test, without stopping it, if axe finds a serious or critical violation. */
export async function expectAccessible(page: Page, screenName = page.url()): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).disableRules(DOCUMENT_RULES).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(findings, `Accessibility of ${screenName}`).toEqual([]);
}
