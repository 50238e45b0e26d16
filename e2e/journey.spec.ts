import { expect } from '@playwright/test';

import {
  chooseOption,
  exportFile,
  getButton,
  getField,
  getRow,
  importFile,
  launchApp,
  openTab,
  pickDate,
  test,
} from './preview';

test('a saved task is still there after a reload', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Add Task').click();
  await getField(page, 'Title').fill('Essay');
  await chooseOption(page, 'Next Friday');
  await getField(page, 'Effort').fill('10');
  await getButton(page, 'Save task').click();
  await page.getByText('Saved. Start by Mon, Jan 18').waitFor();
  await page.reload();
  await expect(getRow(page, 'Essay')).toContainText('Start Jan 18');
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('field report 2: a plan across the start of daylight saving starts on 09-22', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'New task').click();
    await pickDate(page, 'Due date', '2027-09-28');
    await getField(page, 'Effort').fill('10');
    await expect(page.getByText('Wednesday, Sep 22')).toBeVisible();
  });
});

test('a full journey requests nothing but the preview’s own files', async ({ page, context, baseURL }) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(socket.url()));

  await launchApp(page);
  await getButton(page, 'New task').click();
  await getField(page, 'Title').fill('Essay');
  await chooseOption(page, 'Friday');
  await getButton(page, 'Save task').click();
  await getRow(page, 'Essay').click();
  for (const name of ['Add checkpoints', 'Save', 'Start', 'Add waiting item'])
    await getButton(page, name).click();
  await getField(page, 'Subject').fill('Feedback');
  await chooseOption(page, 'In 3 days');
  for (const name of ['Save', 'Back']) await getButton(page, name).click();
  for (const name of ['Radar', 'Tasks', 'Waiting']) await openTab(page, name);
  await getButton(page, 'Received').click();
  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await importFile(page, 'Import JSON', await exportFile(page, 'Export JSON'));
  for (const name of ['Replace', 'Replace everything']) await getButton(page, name).click();
  await page.getByText('Backup restored').waitFor();

  const ownFile = new RegExp(`^GET (blob:|${baseURL}/(\\?launch=|_expo/|assets/|favicon))`);
  expect(requests.length).toBeGreaterThan(3);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});
