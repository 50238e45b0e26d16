import type { NoticeProps } from '@/components/ui/Notice';
import { BackupError, type BackupProblem } from '@/domain/backup/backupError';
import { en } from '@/locales/en';
import type { Locale } from '@/locales/locale';

type FieldKey = keyof typeof en.backup.field;

function formatField(field: string, { t }: Locale): string {
  return field in en.backup.field ? t(`backup.field.${field as FieldKey}`) : field;
}

function formatProblem(problem: BackupProblem, locale: Locale): string {
  const { t } = locale;
  if (problem.type === 'invalidSettings' && !problem.field) return t('backup.problem.missingSettings');
  return t(`backup.problem.${problem.type}`, {
    table: 'table' in problem ? t(`backup.table.${problem.table}`) : '',
    position: 'position' in problem ? problem.position : 0,
    field: 'field' in problem ? formatField(problem.field, locale) : '',
  });
}

/** `title` is used for an error that is not about the file's content. */
export function describeBackupError(error: unknown, title: string, locale: Locale): NoticeProps {
  const { t } = locale;
  const notice = { tone: 'critical', icon: 'error-outline' } as const;
  if (!(error instanceof BackupError)) return { ...notice, title, message: t('backup.failureAdvice') };
  const isNewer = error.problem.type === 'newerVersion';
  return {
    ...notice,
    title: t(isNewer ? 'backup.updateNeeded' : 'backup.invalid'),
    message: formatProblem(error.problem, locale),
  };
}
