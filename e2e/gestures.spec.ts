import { expect } from '@playwright/test';

import {
  dragBy,
  getButton,
  getField,
  getRow,
  launchApp,
  openTab,
  pressAndHold,
  test,
  waitForAnimations,
} from './preview';

test.beforeEach(({ page }) => launchApp(page, { data: 'sample' }));

test('a long press starts a task without opening it', async ({ page }) => {
  await pressAndHold(page, getRow(page, 'Statistics report'), page.getByText('Task started'));
  await waitForAnimations(page);
  await expect(getRow(page, 'Statistics report')).toContainText('In progress');
});

test('a long press finishes a started task without opening the row that replaces it', async ({ page }) => {
  await pressAndHold(page, getRow(page, 'Brand guide'), page.getByText('Task done'));
  await waitForAnimations(page);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test.describe('swiping a row', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Tasks');
    await dragBy(page, getRow(page, 'Brand guide'), -140, 0);
  });

  test('archives it, and Undo brings it back', async ({ page }) => {
    await getButton(page, 'Archive').click();
    await expect(getRow(page, 'Brand guide')).toBeHidden();
    await getButton(page, 'Undo').click();
    await expect(getRow(page, 'Brand guide')).toBeVisible();
  });

  test('asks before deleting it', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('dialog', { name: 'Delete this task?' })).toBeVisible();
  });

  test('closes the row that was open', async ({ page }) => {
    await dragBy(page, getRow(page, 'Conference talk'), -140, 0);
    await expect(page.getByRole('button', { name: 'Archive', exact: true })).toHaveCount(1);
    await expect.poll(async () => Math.round((await getRow(page, 'Brand guide').boundingBox())!.x)).toBe(17);
  });

  test('leaves it tappable after it is swiped shut', async ({ page }) => {
    await getButton(page, 'Archive').hover();
    await page.mouse.click(100, (await getButton(page, 'Archive').boundingBox())!.y + 20);
    await expect(getButton(page, 'Archive')).toBeHidden();
    await getRow(page, 'Brand guide').click();
    await expect(page.getByRole('heading', { name: 'Brand guide' })).toBeVisible();
  });
});

test.describe('dragging the editor down', () => {
  test.beforeEach(({ page }) => getButton(page, 'New task').click());

  test('closes it when nothing was typed', async ({ page }) => {
    await dragBy(page, page.getByRole('heading', { name: 'New task' }), 0, 250);
    await expect(getField(page, 'Title')).toBeHidden();
  });

  test('asks first when something was typed', async ({ page }) => {
    await getField(page, 'Title').fill('Essay');
    await dragBy(page, page.getByRole('heading', { name: 'New task' }), 0, 250);
    await getButton(page, 'Keep editing').click();
    await expect(getButton(page, 'Save task')).toBeInViewport({ ratio: 1 });
    await expect(getField(page, 'Title')).toHaveValue('Essay');
  });
});

test('dragging the progress slider records the progress', async ({ page }) => {
  await getRow(page, 'Statistics report').click();
  await dragBy(page, page.getByRole('slider'), 75, 0);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '75');
});
