import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  chooseOption,
  dragBy,
  exportFile,
  getButton,
  getField,
  importFile,
  openTab,
  pickDate,
  waitForAnimations,
} from './preview';

/** One user action, in the language of `t`. */
export type Step = (page: Page, t: TFunction) => Promise<unknown>;

const GUIDE_TITLE = /Brand guide|브랜드 가이드/;

/** Scrolls a virtualised list until the row exists. */
export function tapRow(name: RegExp): Step {
  return async (page, t) => {
    const row = page.getByRole('button', { name }).first();
    for (let scrollCount = 0; scrollCount < 40 && !(await row.count()); scrollCount++)
      await scrollDown(250)(page, t);
    await row.click();
  };
}

export function scrollDown(distance = 10_000): Step {
  return async (page) => {
    await waitForAnimations(page);
    await page.mouse.move(160, 260);
    await page.mouse.wheel(0, distance);
  };
}

export const tapButton =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    getButton(page, getName(t)).click();
export const tapLink =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    tapRow(new RegExp(`^${getName(t)}`))(page, t);
export const tapOption =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    chooseOption(page, getName(t));
export const switchTab =
  (name: 'Radar' | 'Tasks' | 'Waiting'): Step =>
  (page, t) =>
    openTab(page, t(`tab.${name}`));
export const setDueDate =
  (date: string): Step =>
  (page, t) =>
    pickDate(page, t('editor.dueDate'), date, t('common.done'));
export const setEffort =
  (hours: string): Step =>
  (page, t) =>
    getField(page, t('editor.effort')).fill(hours);
export const typeTitle: Step = (page, t) =>
  getField(page, t('editor.title')).fill(t('task.new') === 'New task' ? 'Conference talk' : '학회 발표');

export const openEditor = tapButton((t) => t('task.new'));
export const openSettings = tapButton((t) => t('settings.title'));
export const openWorkload = tapLink((t) => t('home.todaysPlan'));
export const openProjects = [openSettings, tapLink((t) => t('project.title'))];
export const openDaysOff = [openSettings, tapLink((t) => t('daysOff.title'))];
export const openSnapshots = [openSettings, tapLink((t) => t('snapshot.title'))];
export const openGuide = [switchTab('Tasks'), tapRow(GUIDE_TITLE)];
export const openInvoice = [switchTab('Tasks'), tapRow(/Monthly invoice|월간 세금계산서/)];
export const openOverfullTask = [switchTab('Tasks'), tapRow(/^[^,]{90}/)];
export const fillEditor = [openEditor, typeTitle, setDueDate('2027-01-29'), setEffort('10')];
export const saveTask = tapButton((t) => t('editor.save'));

export const swipeRow: Step = async (page, t) => {
  await dragBy(page, page.getByRole('button', { name: GUIDE_TITLE }).first(), -140, 0);
  await getButton(page, t('action.archive')).waitFor();
};
export const importOwnExport: Step = async (page, t) => {
  await importFile(page, t('backup.importJson'), await exportFile(page, t('backup.exportJson')));
};
