import { PROJECT_COLORS } from '@/constants/theme';
import { addDays, fromDayIndex, toDayIndex } from '@/domain/calendarDate';
import type { TaskFormValues } from '@/domain/forms';
import { countWorkDaysNeeded } from '@/domain/startDate';
import type { Language } from '@/locales/types';
import { addCheckpoints, reviewCheckpoint } from '@/store/commands/checkpoints';
import { saveProject } from '@/store/commands/projects';
import { saveNonWorkingRange } from '@/store/commands/settings';
import { addTask, changeTaskStatus, setTaskProgress } from '@/store/commands/tasks';
import { markReceived, recordFollowUp, saveWaitingItem } from '@/store/commands/waitingItems';
import type { Command, Draft } from '@/store/draft';

const TEXTS = {
  university: ['University', '학교'],
  client: ['Client', '외주'],
  personal: ['Personal', '개인'],
  report: ['Statistics report', '통계학 보고서'],
  visa: ['Visa application', '비자 신청'],
  guide: ['Brand guide', '브랜드 가이드'],
  guideNotes: [
    'Print and screen versions. Keep the old wordmark.',
    '인쇄용과 화면용 두 가지. 기존 워드마크는 유지.',
  ],
  logo: ['Logo rules drafted', '로고 규정 초안'],
  type: ['Colour and type', '색상과 서체'],
  templates: ['Templates', '템플릿'],
  thesis: ['Thesis chapter 2', '논문 2장'],
  review: ['Literature review', '선행 연구 정리'],
  talk: ['Conference talk', '학회 발표'],
  invoice: ['Monthly invoice', '월간 세금계산서'],
  tax: ['Tax documents', '연말정산 서류'],
  portfolio: ['Old portfolio site', '예전 포트폴리오 사이트'],
  contract: ['Signed contract', '계약서 날인본'],
  legal: ['Legal team', '법무팀'],
  photos: ['Product photos', '제품 사진'],
  studio: ['Studio', '스튜디오'],
  letter: ['Reference letter', '추천서'],
  advisor: ['Advisor', '지도교수님'],
  quote: ['Print quote', '인쇄 견적'],
  printer: ['Print shop', '인쇄소'],
  trip: ['Family trip', '가족 여행'],
} as const;

type TextKey = keyof typeof TEXTS;

/** Returns the date that is `offset` work days from today. */
function getWorkDate(draft: Draft, offset: number): string {
  const calendar = draft.createCalendar();
  let dayIndex = toDayIndex(draft.context.today);
  for (let remaining = Math.abs(offset); remaining > 0;) {
    dayIndex += Math.sign(offset);
    if (calendar.isWorkDay(dayIndex)) remaining--;
  }
  return fromDayIndex(dayIndex);
}

/** Adds a realistic week, dated from today. The text keys serve as record ids. */
export function addSampleData(language: Language): Command {
  const getText = (key: TextKey): string => TEXTS[key][language === 'ko' ? 1 : 0];

  return (draft) => {
    const { today } = draft.context;
    const apply = (command: Command): void => command(draft);

    const addProject = (key: TextKey, color: string): void =>
      apply(saveProject(key, { name: getText(key), color }));
    addProject('university', PROJECT_COLORS.blue);
    addProject('client', PROJECT_COLORS.purple);
    addProject('personal', PROJECT_COLORS.green);

    const addSampleTask = (
      key: TextKey,
      projectId: TextKey,
      startOffset: number,
      effortHours: number,
      overrides: Partial<TaskFormValues> = {},
    ): void => {
      const { bufferDays = 1 } = overrides;
      const dayCount = countWorkDaysNeeded(effortHours, draft.createCalendar()) + bufferDays;
      const dueDate = getWorkDate(draft, startOffset + dayCount);
      const optionalValues = {
        notes: '',
        dueTime: null,
        newProjectName: null,
        frequency: null,
        endDate: null,
      };
      apply(
        addTask(key, {
          ...optionalValues,
          title: getText(key),
          projectId,
          dueDate,
          effortHours,
          bufferDays,
          ...overrides,
        }),
      );
    };
    addSampleTask('report', 'university', 0, 6, { bufferDays: 2 });
    addSampleTask('visa', 'personal', -1, 2, { bufferDays: 2 });
    addSampleTask('guide', 'client', -2, 24, { bufferDays: 2, notes: getText('guideNotes') });
    addSampleTask('thesis', 'university', -6, 60, { bufferDays: 6 });
    addSampleTask('talk', 'client', 10, 10);
    addSampleTask('invoice', 'client', 17, 1, { frequency: 'monthly' });
    addSampleTask('tax', 'personal', -8, 3);
    addSampleTask('portfolio', 'personal', -20, 12);
    apply(setTaskProgress('guide', 25));
    apply(changeTaskStatus('tax', 'complete'));
    apply(changeTaskStatus('portfolio', 'archive'));

    const addCheckpoint = (taskId: TextKey, key: TextKey, offset: number, targetPercent: number): void =>
      apply(
        addCheckpoints(
          taskId,
          [{ label: getText(key), date: getWorkDate(draft, offset), targetPercent }],
          'single',
        ),
      );
    addCheckpoint('thesis', 'review', -1, 80);
    apply(reviewCheckpoint([...draft.data.checkpoints.keys()].at(-1)!, 70));
    addCheckpoint('guide', 'logo', 0, 25);
    addCheckpoint('guide', 'type', 2, 50);
    addCheckpoint('guide', 'templates', 4, 75);

    const addItem = (
      key: TextKey,
      person: TextKey,
      dayOffset: number,
      linkedTaskId: TextKey | null = null,
    ): void => {
      const dates = { sentDate: addDays(today, -7), expectedDate: addDays(today, dayOffset) };
      apply(
        saveWaitingItem(key, {
          subject: getText(key),
          waitingOn: getText(person),
          ...dates,
          linkedTaskId,
          notes: '',
        }),
      );
    };
    addItem('contract', 'legal', -5);
    addItem('photos', 'studio', 1, 'guide');
    addItem('letter', 'advisor', 11);
    addItem('quote', 'printer', -2);
    apply(recordFollowUp('contract', addDays(today, -3)));
    apply(markReceived('quote'));

    apply(
      saveNonWorkingRange('trip', {
        label: getText('trip'),
        startDate: addDays(today, 38),
        endDate: addDays(today, 41),
      }),
    );
  };
}
