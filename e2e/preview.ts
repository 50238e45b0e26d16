import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { LaunchOptions } from '@/dev/preview/launchOptions';

/** Monday 2027-01-11 08:00 in Seoul, the browser's time zone. */
export const START_TIME = new Date('2027-01-11T08:00:00+09:00');

/** Fails a test on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ expectedErrors: RegExp[] }>({
  expectedErrors: [
    async ({ page }, provide) => {
      const expectedErrors: RegExp[] = [];
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provide(expectedErrors);
      expect(messages.filter((message) => !expectedErrors.some((pattern) => pattern.test(message)))).toEqual(
        [],
      );
    },
    { auto: true },
  ],
});

export function getLaunchUrl(options: LaunchOptions): string {
  return `/?${new URLSearchParams({ launch: JSON.stringify({ isFrameless: true, ...options }) })}`;
}

export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(getLaunchUrl(options));
  await page.getByRole('heading').first().waitFor();
}

/** The screen or sheet on top is the last in the document. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Finds a row by a part of its text. */
export function getRow(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text }).first();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true }).last();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function pickDate(page: Page, label: string, date: string, doneLabel = 'Done'): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  await getField(page, 'YYYY-MM-DD').fill(date);
  await getButton(page, doneLabel).click();
}

/** Moves the mouse to the centre of `locator`, once it has stopped moving, and presses the button. */
async function pressDown(page: Page, locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragBy(page: Page, locator: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { x, y } = await pressDown(page, locator);
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await page.mouse.up();
}

/** Holds the button until `result` appears. */
export async function pressAndHold(page: Page, locator: Locator, result: Locator): Promise<void> {
  await pressDown(page, locator);
  await result.waitFor();
  await page.mouse.up();
}

export async function importFile(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getRow(page, buttonName).click();
  await (
    await chooser
  ).setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function exportFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getRow(page, buttonName).click();
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}

/** Waits longer than any of the app's transitions. */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForTimeout(600);
}
