import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './preview';
import { RECOVERY_ERROR, SCENES, showScene } from './scenes';

const MIN_TARGET_SIZE = 44;

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

function listSmallTargets(page: Page) {
  return page.evaluate(
    (minSize) =>
      [...document.querySelectorAll('button, [role="radio"], [role="tab"], [role="switch"], [role="slider"]')]
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return width > 0 && Math.round(Math.min(width, height)) < minSize;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} is accessible`, async ({ page, expectedErrors }) => {
    if (name === 'recovery') expectedErrors.push(RECOVERY_ERROR);
    await showScene(page, scene);
    expect([...(await listViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}
