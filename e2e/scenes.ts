import type { Page } from '@playwright/test';

import type { LaunchOptions } from '@/dev/preview/launchOptions';
import type { Settings } from '@/domain/records';
import { i18n } from '@/locales/i18n';

import { getField, importFile, launchApp, waitForAnimations } from './preview';
import {
  tapOption,
  fillEditor,
  importOwnExport,
  openDaysOff,
  openEditor,
  openGuide,
  openInvoice,
  openOverfullTask,
  openProjects,
  openSettings,
  openSnapshots,
  openWorkload,
  saveTask,
  scrollDown,
  setDueDate,
  setEffort,
  swipeRow,
  switchTab,
  tapButton,
  tapLink,
  tapRow,
  typeTitle,
  type Step,
} from './steps';

/** One screen, sheet or state, and the steps that reach it from Home. */
export interface Scene {
  options: LaunchOptions;
  steps: Step[];
}

const EMPTY: LaunchOptions = { data: 'empty' };
const SAMPLE: LaunchOptions = { data: 'sample', system: { permission: 'granted' } };
const OVERFULL: LaunchOptions = { data: { taskCount: 400, profile: 'overfull', projectCount: 30 } };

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
    tapButton((t) => t('repeat.label')),
    tapOption((t) => t('repeat.frequency.monthly')),
    scrollDown(),
  ),
  'editor-discard': createScene(
    EMPTY,
    openEditor,
    typeTitle,
    tapButton((t) => t('common.cancel')),
  ),
  'editor-overfull': createScene(
    OVERFULL,
    ...openOverfullTask,
    tapButton((t) => t('common.edit')),
  ),
  'editor-scope': createScene(
    SAMPLE,
    ...openInvoice,
    tapButton((t) => t('common.edit')),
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
    tapButton((t) => t('common.delete')),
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
  radar: createScene(SAMPLE, switchTab('Radar')),
  'radar-empty': createScene(EMPTY, switchTab('Radar')),
  'radar-filtered': createScene(
    SAMPLE,
    switchTab('Radar'),
    tapButton((t) => t('project.label')),
    tapOption((t) => t('project.none')),
    tapOption((t) => t('risk.level.critical')),
  ),
  'radar-overfull': createScene(OVERFULL, switchTab('Radar')),
  'project-picker': createScene(
    OVERFULL,
    switchTab('Radar'),
    tapButton((t) => t('project.label')),
  ),
  deficit: createScene(
    EMPTY,
    ...fillEditor,
    setEffort('80'),
    saveTask,
    switchTab('Radar'),
    tapRow(/short by|부족/),
  ),
  tasks: createScene(SAMPLE, switchTab('Tasks')),
  'tasks-swiped': createScene(SAMPLE, switchTab('Tasks'), swipeRow),
  'tasks-undo': createScene(
    SAMPLE,
    switchTab('Tasks'),
    swipeRow,
    tapButton((t) => t('action.archive')),
  ),
  'tasks-done': createScene(
    SAMPLE,
    switchTab('Tasks'),
    tapOption((t) => t('tasks.filter.done')),
  ),
  'tasks-empty': createScene(EMPTY, switchTab('Tasks')),
  'tasks-no-match': createScene(SAMPLE, switchTab('Tasks'), (page, t) =>
    getField(page, t('tasks.search')).fill('zzz'),
  ),
  'tasks-missed': createScene(
    EMPTY,
    openEditor,
    typeTitle,
    setDueDate('2026-12-22'),
    tapButton((t) => t('repeat.label')),
    tapOption((t) => t('repeat.frequency.weekly')),
    saveTask,
    switchTab('Tasks'),
  ),
  'tasks-overfull': createScene(OVERFULL, switchTab('Tasks')),
  waiting: createScene(SAMPLE, switchTab('Waiting')),
  'waiting-received': createScene(
    SAMPLE,
    switchTab('Waiting'),
    tapOption((t) => t('waiting.filter.received')),
  ),
  'waiting-empty': createScene(EMPTY, switchTab('Waiting')),
  'waiting-overfull': createScene(OVERFULL, switchTab('Waiting')),
  'waiting-new': createScene(
    SAMPLE,
    switchTab('Waiting'),
    tapButton((t) => t('waiting.new')),
  ),
  'waiting-editor': createScene(SAMPLE, switchTab('Waiting'), tapRow(/Product photos|제품 사진/)),
  'waiting-follow-up': createScene(
    SAMPLE,
    switchTab('Waiting'),
    tapLink((t) => t('waiting.followedUp')),
  ),
  'task-picker': createScene(
    SAMPLE,
    switchTab('Waiting'),
    tapButton((t) => t('waiting.new')),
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
    tapButton((t) => t('backup.replace')),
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
