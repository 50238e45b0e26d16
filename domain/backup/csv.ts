import Papa from 'papaparse';

import type { Tables } from '../dataset';

const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const CSV_COLUMNS = {
  tasks: [
    'id',
    'title',
    'notes',
    'projectId',
    'projectName',
    'dueDate',
    'dueTime',
    'effortHours',
    'bufferDays',
    'startBy',
    'status',
    'progressPercent',
    'startedAt',
    'completedAt',
    'recurrenceId',
    'createdAt',
    'updatedAt',
  ],
  checkpoints: [
    'id',
    'taskId',
    'taskTitle',
    'date',
    'label',
    'targetPercent',
    'actualPercent',
    'reviewedAt',
    'updatedAt',
  ],
  waitingItems: [
    'id',
    'subject',
    'waitingOn',
    'sentDate',
    'expectedDate',
    'linkedTaskId',
    'linkedTaskTitle',
    'notes',
    'status',
    'followUpCount',
    'receivedAt',
    'createdAt',
    'updatedAt',
  ],
};

export type CsvTableName = keyof typeof CSV_COLUMNS;

export const CSV_TABLE_NAMES = Object.keys(CSV_COLUMNS) as CsvTableName[];

function listRows({ projects, tasks, checkpoints, waitingItems }: Tables, table: CsvTableName): object[] {
  switch (table) {
    case 'tasks':
      return [...tasks.values()].map((task) => ({
        projectName: task.projectId && projects.get(task.projectId)?.name,
        ...task,
      }));
    case 'checkpoints':
      return [...checkpoints.values()].map((checkpoint) => ({
        taskTitle: tasks.get(checkpoint.taskId)?.title,
        ...checkpoint,
      }));
    case 'waitingItems':
      return [...waitingItems.values()].map((item) => ({
        linkedTaskTitle: item.linkedTaskId && tasks.get(item.linkedTaskId)?.title,
        ...item,
      }));
  }
}

/** Returns UTF-8 with a byte-order mark, which Excel needs to read Korean text. Every row ends with CRLF. */
export function serializeCsv(tables: Tables, table: CsvTableName): Uint8Array {
  const columns = CSV_COLUMNS[table];
  const rows = listRows(tables, table);
  const body = Papa.unparse(rows, { columns, header: false, escapeFormulae: FORMULA_PREFIX });
  const lines = rows.length > 0 ? [columns.join(','), body] : [columns.join(',')];
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);
}

/** Recognises a header row of serializeCsv, also after a spreadsheet changed its quotes or delimiter. */
export function isExportedCsv(text: string): boolean {
  return /^"?id"?[,;\t]"?(title|taskId|subject)\b/.test(text);
}
