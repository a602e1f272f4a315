import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { reachScreenState, SCREEN_STATES } from './support/screenStates';

async function auditScreenState(page, baseURL, state) {
  const findings = [];
  page.on('pageerror', (error) => findings.push(`exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') findings.push(`console error: ${message.text()}`);
  });
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => {
      findings.push(`external request: ${route.request().url()}`);
      return route.abort();
    },
  );

  await reachScreenState(page, state);

  const { violations } = await new AxeBuilder({ page }).analyze();
  for (const { id, impact, nodes } of violations) {
    if (impact === 'serious' || impact === 'critical') findings.push(`axe ${id}: ${nodes[0].html}`);
  }
  return findings;
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no console error, external request or serious axe finding`, async ({
    page,
    baseURL,
  }) => {
    expect(await auditScreenState(page, baseURL, state)).toEqual([]);
  });
}
