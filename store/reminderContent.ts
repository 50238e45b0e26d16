import { addDays } from '@/domain/calendarDate';
import { getReminderId, planReminders, type Reminder, type ReminderPlan } from '@/domain/reminders';
import { SUMMARY_CAUSES, type Summary } from '@/domain/summaries';
import { truncateText } from '@/domain/text';
import { toInstant } from '@/domain/timeZone';
import { createLocale, type Locale } from '@/locales/locale';

import {
  selectCalendar,
  selectCheckpointsByTask,
  selectOpenTasks,
  selectPendingItems,
  selectPlan,
} from './selectors';
import type { AppState } from './state';

export interface ReminderRequest {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  hasStartAction: boolean;
}

function formatSummary(summary: Summary, { t, formatHours }: Locale): string {
  return SUMMARY_CAUSES.flatMap((cause) => {
    if (!summary[cause]) return [];
    const { firstTitle, recordCount, deficitHours = 0 } = summary[cause];
    const title = truncateText(firstTitle);
    const titles = recordCount > 1 ? t('common.andMore', { title, count: recordCount - 1 }) : title;
    return `${t(`reminder.summaryCause.${cause}`, { hours: deficitHours && formatHours(deficitHours) })}: ${titles}`;
  }).join('\n');
}

function formatReminder(reminder: Reminder, locale: Locale): { title: string; body: string } {
  const { t } = locale;
  switch (reminder.kind) {
    case 'start': {
      const { title, dueDate } = reminder.task;
      const date = locale.formatDate(dueDate);
      return { title: t('reminder.startTitle'), body: t('reminder.startBody', { title, date }) };
    }
    case 'checkpoint': {
      const values = { title: reminder.task.title, percent: reminder.checkpoint.targetPercent };
      return { title: t('reminder.checkpointTitle'), body: t('reminder.checkpointBody', values) };
    }
    case 'followUp': {
      const { subject, waitingOn } = reminder.waitingItem;
      return { title: t('reminder.followUpTitle'), body: [subject, waitingOn].filter(Boolean).join(' · ') };
    }
    case 'summary':
      return { title: t('reminder.summaryTitle'), body: formatSummary(reminder.summary, locale) };
  }
}

function getReminderPlan(state: AppState, currentTime: number): ReminderPlan {
  const { reminderTime, dailySummary } = state.data.settings;
  const today = state.now.date;
  const isTodayPending = toInstant({ date: today, time: reminderTime }, state.timeZone) > currentTime;
  return planReminders({
    openTasks: selectOpenTasks(state),
    waitingItems: selectPendingItems(state),
    checkpointsByTask: selectCheckpointsByTask(state),
    plan: selectPlan(state),
    calendar: selectCalendar(state),
    includesSummaries: dailySummary,
    today,
    firstDate: isTodayPending ? today : addDays(today, 1),
  });
}

/** Returns the reminders to schedule, and the ids of those just passed that the data still calls for. */
export function computeReminders(
  state: AppState,
  currentTime: number,
): { requests: ReminderRequest[]; elapsedIds: Set<string> } {
  const { upcoming, isTruncated, elapsed } = getReminderPlan(state, currentTime);
  const { language, reminderTime } = state.data.settings;
  const locale = createLocale(language, state.deviceLocale, state.now.date);

  const requests = upcoming.map((reminder, index) => {
    const { title, body } = formatReminder(reminder, locale);
    const isLastOfTruncated = isTruncated && index === upcoming.length - 1;
    return {
      id: getReminderId(reminder),
      fireAt: toInstant({ date: reminder.date, time: reminderTime }, state.timeZone),
      title,
      body: isLastOfTruncated ? `${body}\n${locale.t('reminder.openApp')}` : body,
      hasStartAction: reminder.kind === 'start',
    };
  });
  return { requests, elapsedIds: new Set(elapsed.map(getReminderId)) };
}
