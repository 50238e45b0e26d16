import * as fc from 'fast-check';

import { addSampleData } from '@/dev/sample/sampleData';
import { BackupError } from '@/domain/backup/backupError';
import { TABLE_NAMES } from '@/domain/dataset';
import * as fields from '@/domain/fields';
import { findProjectByName } from '@/domain/projects';
import { isOccurrence } from '@/domain/recurrence';
import { buildTaskValues } from '@/test/records';
import { getComparableData, readDatabase, TestPhone } from '@/test/TestPhone';

import { saveProject } from './commands/projects';
import { stopRecurrence } from './commands/recurrences';
import { addTask, changeTaskStatus, deleteTasks, editTask } from './commands/tasks';
import { markReceived } from './commands/waitingItems';
import type { Command } from './draft';

test('export then Replace returns the same data for any text', async () => {
  const character = fc.oneof(
    fc.constantFrom(...'끝가é"\'\\,\n\r\t\0\u2028\uFEFF😀', '\uD800', '\u1112\u1161'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const text = fc.array(character, { maxLength: 12 }).map((characters) => `a${characters.join('')}`);
  await fc.assert(
    fc.asyncProperty(text, text, async (typedTitle, typedNotes) => {
      const [source, target] = [await TestPhone.launch(), await TestPhone.launch()];
      const [title, notes] = [fields.title.parse(typedTitle), fields.notes.parse(typedNotes)];
      await source.addTask('task', { title, notes, newProjectName: title, frequency: 'yearly' });
      await source.addCheckpoint('task', { label: title });
      await source.addWaitingItem('item', { subject: title, waitingOn: title, notes });
      await target.importBytes(source.exportBytes(), 'replace');
      expect(getComparableData(await readDatabase(target.services))).toEqual(getComparableData(source.data));
      await Promise.all([source.dispose(), target.dispose()]);
    }),
    { numRuns: 60 },
  );
});

describe('two phones that edit the same data', () => {
  const taskId = fc.constantFrom('report', 'guide', 'invoice', 'invoice:1', 'new');
  const values = fc
    .record({
      title: fc.constantFrom('One', 'Two'),
      dueDate: fc.constantFrom('2027-01-29', '2027-03-10'),
      frequency: fc.constantFrom(null, 'biweekly', 'monthly'),
      newProjectName: fc.constantFrom(null, 'work', 'Work'),
    })
    .map(buildTaskValues);
  const ifTaskExists =
    (id: string, command: Command): Command =>
    (draft) =>
      void (draft.data.tasks.has(id) && command(draft));

  const edit: fc.Arbitrary<Command> = fc.oneof(
    fc
      .tuple(taskId, values, fc.constantFrom('single', 'following'))
      .map(([id, form, scope]) => ifTaskExists(id, editTask(id, form, scope))),
    values.map(
      (form): Command =>
        (draft) =>
          void (
            draft.data.tasks.has('new') ||
            draft.data.recurrences.has('new') ||
            addTask('new', form)(draft)
          ),
    ),
    taskId.map((id) => ifTaskExists(id, changeTaskStatus(id, 'complete'))),
    taskId.map((id) => ifTaskExists(id, (draft) => deleteTasks([draft.get('tasks', id)])(draft))),
    taskId.map((id) =>
      ifTaskExists(
        id,
        (draft) =>
          void (isOccurrence(draft.get('tasks', id)) && stopRecurrence(draft.get('tasks', id))(draft)),
      ),
    ),
    fc.constantFrom('photos', 'letter').map(markReceived),
    fc.tuple(fc.constantFrom('client', 'personal'), fc.constantFrom('A', 'a', 'B')).map(
      ([id, name]): Command =>
        (draft) =>
          void (
            findProjectByName([...draft.data.projects.values()], name) ||
            saveProject(id, { name, color: '#000000' })(draft)
          ),
    ),
  );

  function assertAfterEdits(assertion: (local: TestPhone, remote: TestPhone) => Promise<void>) {
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.boolean(), edit), { minLength: 2, maxLength: 10 }),
        async (edits) => {
          const [local, remote] = [await TestPhone.launch(), await TestPhone.launch()];
          await local.execute(addSampleData('en'));
          await remote.importBytes(local.exportBytes(), 'replace');
          for (const [index, [isLocal, command]] of edits.entries()) {
            const phone = isLocal ? local : remote;
            phone.setClock('2027-01-11', `10:${10 + index}`);
            await phone.session.store.execute(command);
          }
          await assertion(local, remote);
          await Promise.all([local.dispose(), remote.dispose()]);
        },
      ),
      { numRuns: 150 },
    );
  }

  test('Merge twice equals Merge once', () =>
    assertAfterEdits(async (local, remote) => {
      await local.importBytes(remote.exportBytes(), 'merge');
      const afterFirstMerge = getComparableData(local.data);
      await local.importBytes(remote.exportBytes(), 'merge');
      expect(getComparableData(await readDatabase(local.services))).toEqual(afterFirstMerge);
    }));

  test('Merge keeps the newer edit of every record that both phones have', () =>
    assertAfterEdits(async (local, remote) => {
      const before = local.data;
      await local.importBytes(remote.exportBytes(), 'merge');
      for (const table of ['tasks', 'waitingItems'] as const) {
        for (const [id, localRecord] of before[table]) {
          const remoteRecord = remote.data[table].get(id);
          if (!remoteRecord) continue;
          const newer = remoteRecord.updatedAt > localRecord.updatedAt ? remoteRecord : localRecord;
          const merged = local.data[table].get(id)!;
          // A finished occurrence stays finished when the newer copy was only rewritten from its series.
          const isStillDone =
            merged.recurrenceId &&
            merged.status === 'done' &&
            [localRecord.status, remoteRecord.status].includes('done');
          expect(merged).toMatchObject({
            updatedAt: newer.updatedAt,
            status: isStillDone ? 'done' : newer.status,
          });
        }
      }
    }));
});

test('a mutated file is imported whole, or refused with the data untouched', async () => {
  const source = await TestPhone.launch();
  await source.execute(addSampleData('ko'));
  const validText = new TextDecoder().decode(source.exportBytes());

  const replacement = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      '',
      -1,
      0.5,
      1e21,
      'guide',
      '2000-01-01',
      '2100-12-31',
      '2027-02-30',
      '0000-01-01T00:00:00+09:00',
    ),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const valueMutation = fc.tuple(fc.nat(400), replacement).map(([targetIndex, value]) => {
    let index = 0;
    return (
      JSON.stringify(JSON.parse(validText), (_key, original) =>
        index++ === targetIndex ? value : original,
      ) ?? ''
    );
  });
  const textMutation = fc
    .tuple(fc.nat(validText.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(
      ([offset, length, inserted]) =>
        validText.slice(0, offset) + inserted + validText.slice(offset + length),
    );

  await fc.assert(
    fc.asyncProperty(fc.oneof(valueMutation, textMutation), async (text) => {
      const phone = await TestPhone.launch();
      await phone.session.store.execute(addTask('local', buildTaskValues()));
      const before = phone.data;
      const error = await phone.importBytes(new TextEncoder().encode(text), 'replace').then(
        () => null,
        (caught) => caught,
      );
      const stored = await readDatabase(phone.services);
      if (error) {
        expect(error).toBeInstanceOf(BackupError);
        expect(stored).toEqual(before);
      } else {
        const file = JSON.parse(text);
        const missing = TABLE_NAMES.flatMap((table) =>
          (file[table] ?? []).filter(({ id }) => !stored[table].has(id)),
        );
        expect(missing).toEqual([]);
      }
      await phone.dispose();
    }),
    { numRuns: 500 },
  );
});
