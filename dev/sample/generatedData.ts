import { LIMITS } from '@/constants/limits';
import { PROJECT_COLORS } from '@/constants/theme';
import { addDays } from '@/domain/calendarDate';
import { proposeCheckpoints } from '@/domain/checkpoints';
import type { Task } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { createTask } from '@/domain/task';
import { addCheckpoints } from '@/store/commands/checkpoints';
import { saveProject } from '@/store/commands/projects';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import type { Command } from '@/store/draft';

const ENGLISH_WORDS =
  'draft review report budget email plan design invoice meeting slides thesis contract'.split(' ');
const MIXED_WORDS = [
  ...ENGLISH_WORDS,
  ...'보고서 견적 회의 발표 계약서 정산 검토 초안 évaluation'.split(' '),
];

/**
 * plain: 30 % open tasks, five-word titles, nothing else.
 * detailed: also Korean text, notes, progress, checkpoints and waiting items.
 * overfull: like detailed, with every text and plan at its limit.
 */
export type DataProfile = 'plain' | 'detailed' | 'overfull';

/** A Lehmer generator: the same seed gives the same data. The result returns an integer from min to max. */
function createRandomInteger(seed: number): (min: number, max: number) => number {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}

export function addGeneratedData(taskCount: number, profile: DataProfile, projectCount = 20): Command {
  const getInteger = createRandomInteger(taskCount);
  const words = profile === 'plain' ? ENGLISH_WORDS : MIXED_WORDS;
  const createText = (wordCount: number): string =>
    Array.from({ length: wordCount }, () => words[getInteger(0, words.length - 1)]).join(' ');
  const fillToLimit = (text: string, maxLength: number): string =>
    profile === 'overfull' ? `${text} ${createText(maxLength)}`.slice(0, maxLength).trim() : text;

  return (draft) => {
    const { today, timestamp, createId } = draft.context;
    const calendar = draft.createCalendar();
    const colors = Object.values(PROJECT_COLORS);
    const projectIds = Array.from({ length: projectCount }, createId);
    projectIds.forEach((projectId, index) => {
      const name = fillToLimit(`project${index}`, LIMITS.projectNameLength);
      saveProject(projectId, { name, color: colors[index % colors.length]! })(draft);
    });

    for (let index = 0; index < taskCount; index++) {
      const isOpen = index % 10 < 3;
      const dueDate = addDays(today, isOpen ? getInteger(-10, 90) : getInteger(-300, -11));
      const template = {
        title: fillToLimit(`${createText(4)} ${index}`, LIMITS.titleLength),
        notes: profile !== 'plain' && index % 4 === 0 ? createText(30) : '',
        projectId: projectIds[index % projectIds.length]!,
        dueTime: profile !== 'plain' && index % 7 === 0 ? '18:30' : null,
        effortHours: profile === 'overfull' && index % 2 === 0 ? 500 : getInteger(1, 48) / 2,
        bufferDays: profile === 'overfull' && index % 2 === 0 ? 60 : getInteger(0, 3),
      };
      const task: Task = createTask(createId(), template, dueDate, timestamp);
      task.startBy = computeStartBy(task, calendar);
      if (!isOpen) Object.assign(task, { status: 'done', completedAt: `${dueDate}T09:00:00.000Z` });
      if (isOpen && profile !== 'plain' && index % 3 === 0) {
        Object.assign(task, {
          status: 'in_progress',
          startedAt: timestamp,
          progressPercent: getInteger(0, 19) * 5,
        });
      }
      draft.put('tasks', task);
      if (profile === 'plain') continue;

      if (index % 5 === 0) {
        const proposals = proposeCheckpoints(task, calendar).map((proposal) => ({
          ...proposal,
          label: fillToLimit(createText(2), LIMITS.titleLength),
        }));
        addCheckpoints(task.id, proposals, 'single')(draft);
      }
      if (index % 10 === 0) {
        saveWaitingItem(createId(), {
          subject: fillToLimit(createText(3), LIMITS.titleLength),
          waitingOn: fillToLimit(createText(1), LIMITS.titleLength),
          sentDate: addDays(today, -10),
          expectedDate: addDays(today, getInteger(-5, 30)),
          linkedTaskId: task.id,
          notes: '',
        })(draft);
      }
    }
  };
}
