import { screen } from '@testing-library/react-native';

import { addSampleData } from '@/dev/sample/sampleData';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import { buildWaitingValues } from '@/test/records';
import {
  chooseOption,
  createScreenServices,
  getControl,
  getField,
  launchApp,
  launchAppWith,
  listVisible,
  openTab,
  pickValue,
  seedData,
  setClock,
  tap,
  typeText,
} from '@/test/screens';
import { readDatabase } from '@/test/TestPhone';

const CONTRACT = saveWaitingItem('item', buildWaitingValues());

async function openWaiting(command = CONTRACT) {
  const services = await launchAppWith(command);
  await openTab('Waiting');
  return services;
}

test('items are grouped as Overdue, Due soon and Later', async () => {
  await openWaiting(addSampleData('en'));
  const expected = ['Overdue', 'Signed contract', 'Due soon', 'Product photos', 'Later', 'Reference letter'];
  expect(listVisible(...expected)).toEqual(expected);
});

test('a received item can be reopened from the Received filter', async () => {
  await openWaiting();
  await tap('Received');
  await chooseOption('Received');
  await tap('Reopen');
  await chooseOption('Waiting');
  expect(getControl('Contract')).toBeOnTheScreen();
});

test('field report 2: in Auckland, a follow-up on 09-25 proposes 09-28', async () => {
  const services = createScreenServices('Pacific/Auckland');
  setClock(services, '2027-09-25', '23:30');
  await seedData(services, CONTRACT);
  await launchApp(services);
  await openTab('Waiting');
  await tap('Followed up');
  expect(getControl('Reply expected, Tue, Sep 28')).toBeOnTheScreen();
});

test('the follow-up message goes to the share sheet', async () => {
  const services = await openWaiting();
  await tap('Send a follow-up');
  expect(services.sharing.texts).toEqual([
    'Hello, I’m following up on “Contract”, which I sent on Jan 4. Could you let me know when I might hear back? Thank you!',
  ]);
});

test('a name used before fills in Waiting on', async () => {
  await openWaiting();
  await tap('New waiting item');
  await typeText('Waiting on', 'le');
  await tap('Legal');
  expect(getField('Waiting on')).toHaveDisplayValue('Legal');
});

test('the linked task is chosen from a searchable list', async () => {
  await openWaiting(addSampleData('en'));
  await tap('New waiting item');
  await tap(/^Linked task/);
  await typeText('Search tasks', 'visa');
  expect(screen.getAllByRole('radio', { name: /^Due / })).toHaveLength(1);
  await chooseOption('Visa application');
  expect(getControl('Linked task, Visa application')).toBeOnTheScreen();
});

test('a sent date after the expected date shows an error', async () => {
  await openWaiting();
  await tap('Contract');
  await pickValue('Sent,', '2027-01-21');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose the sent date or later/);
});

test('an item can be edited', async () => {
  await openWaiting();
  await tap('Contract');
  await typeText('Subject', 'Signed contract');
  await tap('Save');
  expect(getControl('Signed contract')).toBeOnTheScreen();
});

test('Received in the editor also saves what was typed', async () => {
  const services = await openWaiting();
  await tap('Contract');
  await typeText('Notes', 'Came by post');
  await tap('Received');
  expect((await readDatabase(services)).waitingItems.get('item')).toMatchObject({
    status: 'received',
    notes: 'Came by post',
  });
});

test('an item can be deleted', async () => {
  await openWaiting();
  for (const name of ['Contract', 'Delete', 'Delete']) await tap(name);
  expect(screen.getByText('Not waiting on anyone')).toBeOnTheScreen();
});
