import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { MemoryServices } from '@/dev/fakes/createMemoryServices';
import { FakeAdSlot } from '@/dev/fakes/FakeAdSlot';
import { FakeDatePicker } from '@/dev/fakes/FakeDatePicker';
import { toInstant } from '@/domain/timeZone';
import { openStore } from '@/store/appStore';
import type { Command } from '@/store/draft';

import { createTestServices } from './TestPhone';

/** Longer than a sheet's transition, and shorter than a toast. */
const SETTLE_TIME_MS = 300;

// Testing Library has already unmounted the app; its session closes on the next timer.
afterEach(async () => {
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  jest.useRealTimers();
});

export function createScreenServices(timeZone?: string): MemoryServices {
  return { ...createTestServices(timeZone), AdSlot: FakeAdSlot, DatePicker: FakeDatePicker };
}

/** Commits the commands to the database before the app is launched. */
export async function seedData(services: MemoryServices, ...commands: Command[]): Promise<void> {
  const store = await openStore(services);
  for (const command of commands) await store.execute(command);
  await store.close();
}

/** Runs pending promises, renders and timers. Effects run between the rounds and can start more timers. */
export async function settleApp(durationMs = SETTLE_TIME_MS): Promise<void> {
  for (const roundMs of [0, durationMs, SETTLE_TIME_MS])
    await act(() => jest.advanceTimersByTimeAsync(roundMs));
}

export async function launchApp(services = createScreenServices()): Promise<MemoryServices> {
  // Loading WebAssembly needs the real event loop.
  await services.database.open();
  jest.useFakeTimers();
  render(<App services={services} />);
  await settleApp();
  return services;
}

export async function launchAppWith(...commands: Command[]): Promise<MemoryServices> {
  const services = createScreenServices();
  await seedData(services, ...commands);
  return launchApp(services);
}

export async function quitApp(): Promise<void> {
  screen.unmount();
  await settleApp();
}

export async function restartApp(services: MemoryServices): Promise<void> {
  await quitApp();
  await launchApp(services);
}

/** Applies a change to the fake system, such as a key press or a tapped reminder. */
export async function changeSystem(change: () => void): Promise<void> {
  await act(async () => void change());
  await settleApp();
}

export function setClock(services: MemoryServices, date: string, time = '08:00'): void {
  services.clock.setTime(toInstant({ date, time }, services.clock.timeZone));
}

export function resumeAt(services: MemoryServices, date: string, time?: string): Promise<void> {
  setClock(services, date, time);
  return changeSystem(() => services.device.setForeground(true));
}

/** The screen or sheet on top is the last in the tree. */
export function getControl(name: string | RegExp, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1)!;
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(getControl(name, role));
  await settleApp();
}

export const chooseOption = (name: string | RegExp) => tap(name, 'radio');
export const openTab = (name: string) => tap(new RegExp(`^${name}`), 'tab');

export function getField(label: string) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(getField(label), text);
  await settleApp();
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(buttonName: string, value: string): Promise<void> {
  await tap(new RegExp(`^${buttonName}`));
  await typeText(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await tap('Done');
}

export async function performRowAction(rowName: string, actionName: string): Promise<void> {
  fireEvent(getControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

/** Opens the Task Editor and fills it in. */
export async function fillNewTask(title: string, dueDate = '2027-01-22', effortHours = '10'): Promise<void> {
  await tap('New task');
  await typeText('Title', title);
  await pickValue('Due date', dueDate);
  await typeText('Effort', effortHours);
}

export async function addNewTask(title: string, dueDate?: string, effortHours?: string): Promise<void> {
  await fillNewTask(title, dueDate, effortHours);
  await tap('Save task');
}

/** Returns the visible texts that are among `texts`, in the order in which they are rendered. */
export function listVisible(...texts: string[]): string[] {
  const pattern = new RegExp(`^(${texts.join('|')})$`);
  return screen.queryAllByText(pattern).map((element) => String(element.props.children));
}
