import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { LaunchOptions } from '@/dev/preview/launchOptions';
import type { Settings } from '@/domain/records';
import { i18n } from '@/locales/i18n';

import {
  chooseOption,
  dragBy,
  exportFile,
  getButton,
  getField,
  importFile,
  launchApp,
  openTab,
  pickDate,
  waitForAnimations,
} from './preview';

type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** One screen, sheet or state, and the steps that reach it from Home. */
export interface Scene {
  options: LaunchOptions;
  steps: Step[];
}

const EMPTY: LaunchOptions = { data: 'empty' };
const SAMPLE: LaunchOptions = { data: 'sample', system: { permission: 'granted' } };
const OVERFULL: LaunchOptions = { data: { taskCount: 400, profile: 'overfull', projectCount: 30 } };

const GUIDE_TITLE = /Brand guide|브랜드 가이드/;

/** Scrolls a virtualised list until the row exists. */
function tapRow(name: RegExp): Step {
  return async (page) => {
    const row = page.getByRole('button', { name }).first();
    for (let scrollCount = 0; scrollCount < 40 && !(await row.count()); scrollCount++)
      await scrollDown(250)(page, i18n.t);
    await row.click();
  };
}

function scrollDown(distance = 10_000): Step {
  return async (page) => {
    await waitForAnimations(page);
    await page.mouse.move(160, 260);
    await page.mouse.wheel(0, distance);
  };
}

const tap =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    getButton(page, getName(t)).click();
const tapLink =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    tapRow(new RegExp(`^${getName(t)}`))(page, t);
const choose =
  (getName: (t: TFunction) => string): Step =>
  (page, t) =>
    chooseOption(page, getName(t));
const tab =
  (name: 'Radar' | 'Tasks' | 'Waiting'): Step =>
  (page, t) =>
    openTab(page, t(`tab.${name}`));
const setDueDate =
  (date: string): Step =>
  (page, t) =>
    pickDate(page, t('editor.dueDate'), date, t('common.done'));
const setEffort =
  (hours: string): Step =>
  (page, t) =>
    getField(page, t('editor.effort')).fill(hours);
const typeTitle: Step = (page, t) =>
  getField(page, t('editor.title')).fill(t('task.new') === 'New task' ? 'Conference talk' : '학회 발표');

const openEditor = tap((t) => t('task.new'));
const openSettings = tap((t) => t('settings.title'));
const openWorkload = tapLink((t) => t('home.todaysPlan'));
const openProjects = [openSettings, tapLink((t) => t('project.title'))];
const openDaysOff = [openSettings, tapLink((t) => t('daysOff.title'))];
const openSnapshots = [openSettings, tapLink((t) => t('snapshot.title'))];
const openGuide = [tab('Tasks'), tapRow(GUIDE_TITLE)];
const openInvoice = [tab('Tasks'), tapRow(/Monthly invoice|월간 세금계산서/)];
const openOverfullTask = [tab('Tasks'), tapRow(/^[^,]{90}/)];
const fillEditor = [openEditor, typeTitle, setDueDate('2027-01-29'), setEffort('10')];
const saveTask = tap((t) => t('editor.save'));

const swipeRow: Step = async (page, t) => {
  await dragBy(page, page.getByRole('button', { name: GUIDE_TITLE }).first(), -140, 0);
  await getButton(page, t('action.archive')).waitFor();
};
const importOwnExport: Step = async (page, t) => {
  await importFile(page, t('backup.importJson'), await exportFile(page, t('backup.exportJson')));
};

function createScene(options: LaunchOptions, ...steps: Step[]): Scene {
  return { options, steps };
}

export const SCENES: Record<string, Scene> = {
  home: createScene(SAMPLE),
  'home-end': createScene(SAMPLE, scrollDown()),
  'home-empty': createScene({ ...EMPTY, system: { permission: 'denied', isConnected: false } }),
  'home-coming-up': createScene(EMPTY, ...fillEditor, saveTask),
  'home-overfull': createScene(OVERFULL),
  'editor-empty': createScene(SAMPLE, openEditor),
  editor: createScene(SAMPLE, ...fillEditor),
  'editor-errors': createScene(EMPTY, openEditor, setEffort('0.3'), saveTask),
  'editor-passed': createScene(EMPTY, openEditor, setDueDate('2027-01-12'), setEffort('20')),
  'editor-holiday': createScene(EMPTY, openEditor, setDueDate('2027-02-12'), setEffort('10')),
  'editor-repeat': createScene(
    EMPTY,
    ...fillEditor,
    tap((t) => t('repeat.label')),
    choose((t) => t('repeat.frequency.monthly')),
    scrollDown(),
  ),
  'editor-discard': createScene(
    EMPTY,
    openEditor,
    typeTitle,
    tap((t) => t('common.cancel')),
  ),
  'editor-overfull': createScene(
    OVERFULL,
    ...openOverfullTask,
    tap((t) => t('common.edit')),
  ),
  'editor-scope': createScene(
    SAMPLE,
    ...openInvoice,
    tap((t) => t('common.edit')),
    saveTask,
  ),
  'date-picker': createScene(
    EMPTY,
    openEditor,
    tapLink((t) => `${t('editor.dueDate')},`),
  ),
  detail: createScene(SAMPLE, ...openGuide),
  'detail-end': createScene(SAMPLE, ...openGuide, scrollDown()),
  'detail-repeat': createScene(SAMPLE, ...openInvoice, scrollDown()),
  'detail-overfull': createScene(OVERFULL, ...openOverfullTask),
  'detail-delete': createScene(
    SAMPLE,
    ...openGuide,
    tap((t) => t('common.delete')),
  ),
  'checkpoint-proposal': createScene(
    EMPTY,
    ...fillEditor,
    setEffort('24'),
    saveTask,
    tapRow(/Conference talk|학회 발표/),
    tapLink((t) => t('checkpoint.propose')),
  ),
  'checkpoint-editor': createScene(SAMPLE, ...openGuide, tapRow(/Templates|템플릿/)),
  'checkpoint-review': createScene(
    SAMPLE,
    ...openGuide,
    tapLink((t) => `${t('checkpoint.review')}$`),
  ),
  radar: createScene(SAMPLE, tab('Radar')),
  'radar-empty': createScene(EMPTY, tab('Radar')),
  'radar-filtered': createScene(
    SAMPLE,
    tab('Radar'),
    tap((t) => t('project.label')),
    choose((t) => t('project.none')),
    choose((t) => t('risk.level.critical')),
  ),
  'radar-overfull': createScene(OVERFULL, tab('Radar')),
  'project-picker': createScene(
    OVERFULL,
    tab('Radar'),
    tap((t) => t('project.label')),
  ),
  deficit: createScene(
    EMPTY,
    ...fillEditor,
    setEffort('80'),
    saveTask,
    tab('Radar'),
    tapRow(/short by|부족/),
  ),
  tasks: createScene(SAMPLE, tab('Tasks')),
  'tasks-swiped': createScene(SAMPLE, tab('Tasks'), swipeRow),
  'tasks-undo': createScene(
    SAMPLE,
    tab('Tasks'),
    swipeRow,
    tap((t) => t('action.archive')),
  ),
  'tasks-done': createScene(
    SAMPLE,
    tab('Tasks'),
    choose((t) => t('tasks.filter.done')),
  ),
  'tasks-empty': createScene(EMPTY, tab('Tasks')),
  'tasks-no-match': createScene(SAMPLE, tab('Tasks'), (page, t) =>
    getField(page, t('tasks.search')).fill('zzz'),
  ),
  'tasks-missed': createScene(
    EMPTY,
    openEditor,
    typeTitle,
    setDueDate('2026-12-22'),
    tap((t) => t('repeat.label')),
    choose((t) => t('repeat.frequency.weekly')),
    saveTask,
    tab('Tasks'),
  ),
  'tasks-overfull': createScene(OVERFULL, tab('Tasks')),
  waiting: createScene(SAMPLE, tab('Waiting')),
  'waiting-received': createScene(
    SAMPLE,
    tab('Waiting'),
    choose((t) => t('waiting.filter.received')),
  ),
  'waiting-empty': createScene(EMPTY, tab('Waiting')),
  'waiting-overfull': createScene(OVERFULL, tab('Waiting')),
  'waiting-new': createScene(
    SAMPLE,
    tab('Waiting'),
    tap((t) => t('waiting.new')),
  ),
  'waiting-editor': createScene(SAMPLE, tab('Waiting'), tapRow(/Product photos|제품 사진/)),
  'waiting-follow-up': createScene(
    SAMPLE,
    tab('Waiting'),
    tapLink((t) => t('waiting.followedUp')),
  ),
  'task-picker': createScene(
    SAMPLE,
    tab('Waiting'),
    tap((t) => t('waiting.new')),
    tapLink((t) => t('waiting.linkedTask')),
  ),
  workload: createScene(SAMPLE, openWorkload),
  'workload-free-day': createScene(EMPTY, ...fillEditor, saveTask, openWorkload),
  settings: createScene(SAMPLE, openSettings),
  'settings-end': createScene(SAMPLE, openSettings, scrollDown()),
  projects: createScene(SAMPLE, ...openProjects),
  'projects-empty': createScene(EMPTY, ...openProjects),
  'projects-overfull': createScene(OVERFULL, ...openProjects),
  'project-editor': createScene(SAMPLE, ...openProjects, tapRow(/Client|외주/)),
  'days-off': createScene({ ...SAMPLE, settings: { skipKoreanHolidays: true } }, ...openDaysOff),
  'days-off-empty': createScene(EMPTY, ...openDaysOff),
  'days-off-editor': createScene(SAMPLE, ...openDaysOff, tapRow(/Family trip|가족 여행/)),
  'export-csv': createScene(
    SAMPLE,
    openSettings,
    tapLink((t) => t('backup.exportCsv')),
  ),
  'import-preview': createScene(SAMPLE, openSettings, importOwnExport),
  'import-confirm': createScene(
    SAMPLE,
    openSettings,
    importOwnExport,
    tap((t) => t('backup.replace')),
  ),
  'import-invalid': createScene(SAMPLE, openSettings, (page, t) =>
    importFile(page, t('backup.importJson'), '{"schemaVersion":1,'),
  ),
  snapshots: createScene(SAMPLE, ...openSnapshots),
  'snapshots-empty': createScene(EMPTY, ...openSnapshots),
  about: createScene(
    EMPTY,
    openSettings,
    tapLink((t) => t('about.title')),
  ),
  recovery: createScene({ ...EMPTY, hasNewerSchema: true }),
};

/** The error that the recovery scene logs. */
export const RECOVERY_ERROR = /^Opening the database failed/;

export async function showScene(
  page: Page,
  { options, steps }: Scene,
  settings: Partial<Settings> = {},
  fontScale = 1,
): Promise<void> {
  await launchApp(page, {
    ...options,
    settings: { ...options.settings, ...settings },
    system: { ...options.system, fontScale },
  });
  const t = i18n.getFixedT(settings.language ?? 'en');
  for (const step of steps) await step(page, t);
  await waitForAnimations(page);
}
