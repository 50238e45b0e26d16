import type { CalendarDate } from '@/domain/calendarDate';
import {
  mapTables,
  type ChangeSet,
  type Dataset,
  type DeviceState,
  type RecordTypes,
  type TableChanges,
  type TableName,
  type Tables,
} from '@/domain/dataset';
import type { Settings } from '@/domain/records';
import { createWorkCalendar, type WorkCalendar } from '@/domain/workCalendar';

export interface DraftContext {
  timestamp: string;
  today: CalendarDate;
  createId: () => string;
}

/** The pending changes of one command. `base` is never mutated: a table is copied on its first write. */
export class Draft {
  readonly base: Dataset;
  readonly context: DraftContext;
  data: Dataset;

  private readonly writtenIds = mapTables(() => new Set<string>());

  constructor(base: Dataset, context: DraftContext) {
    this.base = base;
    this.context = context;
    this.data = base;
  }

  get<Name extends TableName>(table: Name, id: string): RecordTypes[Name] {
    const record = (this.data as Tables)[table].get(id);
    if (!record) throw new Error(`Table ${table} has no record with id ${id}`);
    return record;
  }

  /** Stores the record as given, without changing updatedAt. */
  put<Name extends TableName>(table: Name, record: RecordTypes[Name]): void {
    this.getWritableTable(table, record.id).set(record.id, record);
  }

  /** Applies a user's edit. updatedAt increases even if the device clock has been set back. */
  update<Name extends TableName>(
    table: Name,
    id: string,
    patch: Partial<RecordTypes[Name]>,
  ): RecordTypes[Name] {
    const previous = this.get(table, id);
    const editTime = Math.max(Date.parse(this.context.timestamp), Date.parse(previous.updatedAt) + 1);
    const record = { ...previous, ...patch, updatedAt: new Date(editTime).toISOString() };
    this.put(table, record);
    return record;
  }

  delete(table: TableName, id: string): void {
    this.getWritableTable(table, id).delete(id);
  }

  updateSettings(patch: Partial<Settings>): void {
    this.data = { ...this.data, settings: { ...this.data.settings, ...patch } };
  }

  updateDeviceState(patch: Partial<DeviceState>): void {
    this.data = { ...this.data, deviceState: { ...this.data.deviceState, ...patch } };
  }

  createCalendar(): WorkCalendar {
    return createWorkCalendar(this.data.settings, this.data.nonWorkingDays.values());
  }

  getTableChanges<Name extends TableName>(table: Name): TableChanges<Name> {
    const changes: TableChanges<Name> = { upserted: [], deletedIds: [] };
    for (const id of this.writtenIds[table]) {
      const record = (this.data as Tables)[table].get(id);
      if (record === this.base[table].get(id)) continue;
      if (record) changes.upserted.push(record);
      else changes.deletedIds.push(id);
    }
    return changes;
  }

  getChanges(): ChangeSet {
    const { settings, deviceState } = this.data;
    return {
      tables: mapTables((table) => this.getTableChanges(table)) as ChangeSet['tables'],
      settings: settings === this.base.settings ? undefined : settings,
      deviceState: deviceState === this.base.deviceState ? undefined : deviceState,
    };
  }

  private getWritableTable<Name extends TableName>(table: Name, id: string): Map<string, RecordTypes[Name]> {
    if (this.writtenIds[table].size === 0) {
      this.data = { ...this.data, [table]: new Map((this.base as Tables)[table]) };
    }
    this.writtenIds[table].add(id);
    return (this.data as Tables)[table] as Map<string, RecordTypes[Name]>;
  }
}

/** A synchronous, side-effect-free edit of a draft. The store commits the result in one transaction. */
export type Command = (draft: Draft) => void;
