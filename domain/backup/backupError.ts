import type { TableName } from '../dataset';

export interface RecordLocation {
  table: TableName;
  /** One-based position in the table's array. */
  position: number;
}

export type BackupProblem =
  | { type: 'tooLarge' | 'tooManyRecords' | 'tooDeep' | 'empty' | 'notUtf8' | 'notJson' | 'csv' }
  | { type: 'notBackup' | 'newerVersion' }
  | { type: 'missingTable'; table: TableName }
  | { type: 'invalidSettings'; field: string }
  | ({ type: 'invalidRecord' | 'duplicateId' | 'duplicateName' } & RecordLocation)
  | ({ type: 'invalidField' | 'missingReference'; field: string } & RecordLocation);

/** A backup cannot be read or written. `problem` selects the message that the user sees. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
