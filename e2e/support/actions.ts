import { expect } from '@playwright/test';

const NOW = '2027-01-12T10:24';

export function addParameter(url, name, value) {
  return `${url}${url.includes('?') ? '&' : '?'}${name}=${value}`;
}

export async function openApp(page, url) {
  await page.goto(addParameter(url, 'now', NOW));
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** The last match, because a sheet or a dialog comes after the screen that it covers. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page, name, role = 'button') {
  return getControl(page, name, role).click();
}

export function fillField(page, label, text) {
  return page
    .locator('input, textarea')
    .and(page.getByLabel(label, { exact: true }))
    .last()
    .fill(text);
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 12, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 12, y, { steps: 12 });
  await page.mouse.up();
}

export async function pickFile(page, buttonName, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses the button that shares a file, and returns the file's content. */
export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressControl(page, buttonName);
  const stream = await (await download).createReadStream();
  return Buffer.concat(await stream.toArray());
}
