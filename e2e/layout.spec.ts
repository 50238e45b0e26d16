import { expect, type Page } from '@playwright/test';

import { getButton, getField, getRow, launchApp, openTab, test, waitForAnimations } from './preview';
import { SCENES, showScene } from './scenes';

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

/** Lists visible texts that are cut off by their own box or by the side of the screen. */
function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
      .filter((element) => element.textContent && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 && (element.scrollWidth > element.clientWidth + 1 || left < 0 || right > innerWidth + 1)
        );
      })
      .map((element) => element.textContent!),
  );
}

test('field report 12: composing Hangul keeps syllables whole at the limit and mid-title', async ({
  page,
}) => {
  await launchApp(page);
  await getButton(page, 'New task').click();
  const session = await page.context().newCDPSession(page);
  const compose = async (...stages: string[]) => {
    for (const text of stages)
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await session.send('Input.insertText', { text: stages.at(-1)! });
  };

  await getField(page, 'Title').fill('가'.repeat(119));
  await compose('ㄲ', '끄', '끝');
  await expect(getField(page, 'Title')).toHaveValue(`${'가'.repeat(119)}끝`);

  await getField(page, 'Title').fill('견적 보고서');
  for (let count = 0; count < 3; count++) await page.keyboard.press('ArrowLeft');
  await compose('ㅊ', '초', '최');
  await compose('ㅈ', '조', '종');
  await expect(getField(page, 'Title')).toHaveValue('견적 최종보고서');
});

test('field report 14: on a small phone at size L, Notes and Save stay visible above the keyboard', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await launchApp(page, { data: 'empty', settings: { textSize: 'l' } });
  await getButton(page, 'New task').click();
  await getField(page, 'Notes').click();
  // KeyboardAvoidingView shrinks the sheet's frame in the same way.
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
  await expect(getField(page, 'Notes')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save task')).toBeInViewport({ ratio: 1 });
});

test('field report 15: with 5,000 open tasks, only nearby rows mount, also after scrolling and searching', async ({
  page,
}) => {
  await launchApp(page, { data: { taskCount: 16_667, profile: 'plain', projectCount: 1 } });
  await openTab(page, 'Tasks');
  const rows = page.getByRole('button', { name: 'Not started' });
  await rows.first().hover();
  await page.mouse.wheel(0, 100_000);
  await waitForAnimations(page);
  expect(await rows.count()).toBeLessThan(60);

  await page.mouse.wheel(0, -100_000);
  await getField(page, 'Search tasks').fill('16660');
  await expect(rows).toHaveCount(1);
  await getRow(page, '16660').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Task done')).toBeVisible();
});

for (const language of ['en', 'ko'] as const) {
  for (const sceneName of ['home', 'editor', 'detail', 'radar', 'tasks', 'waiting', 'settings', 'workload']) {
    test(`field report 16: ${sceneName} in ${language} clips no text at size L, 200 % and 320 wide`, async ({
      page,
    }) => {
      await page.setViewportSize(SMALL_PHONE);
      await showScene(page, SCENES[sceneName], { language, textSize: 'l' }, 2);
      expect(await listClippedTexts(page)).toEqual([]);
    });
  }
}

test('the ad does not sit under the "+" button', async ({ page }) => {
  await launchApp(page);
  const ad = (await page.getByText('AD', { exact: true }).locator('..').boundingBox())!;
  expect(ad.y + ad.height).toBeLessThan((await getButton(page, 'New task').boundingBox())!.y);
});

test('the dev controls are beside the phone in a wide window and absent at phone width', async ({ page }) => {
  await launchApp(page, { isFrameless: false });
  await expect(getButton(page, 'Korean sample')).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 900 });
  await getButton(page, 'Korean sample').click();
  await expect(getRow(page, '통계학 보고서')).toBeVisible();
});
