import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';

test('the printed history holds all of 120 visits, each on one page with its note', async ({
  page,
}, testInfo) => {
  const html = execFileSync(
    process.execPath,
    ['--require', './dev/registerSql.js', '--import', 'tsx', 'e2e/support/printHistoryHtml.ts'],
    { encoding: 'utf8' },
  );
  await page.setContent(html);

  const pdf = await page.pdf({
    path: testInfo.outputPath('history.pdf'),
    format: 'A4',
    margin: { top: 53, right: 53, bottom: 53, left: 53 },
  });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));

  const visitNumbers = pageTexts
    .flatMap((text) => [
      ...text.matchAll(/Consulta\s+10:00 · Atendida\s+Visita (\d+): <5 kg & tos/g),
    ])
    .map(([, number]) => Number(number));
  expect(visitNumbers).toEqual(Array.from({ length: 120 }, (_, index) => index));
});
