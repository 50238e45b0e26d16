import { PALETTES } from '@/constants/theme';
import { toLocalDateTime } from '@/domain/timeZone';
import { useEffect, useReducer, type CSSProperties, type ReactElement } from 'react';

import { relaunch } from './launchOptions';
import type { PreviewServices } from './previewServices';

const HOUR_MS = 3_600_000;
const POLL_INTERVAL_MS = 1000;
const SHOWN_REMINDER_COUNT = 4;

function Control({ label, onClick }: { label: string; onClick: () => void }): ReactElement {
  return (
    <button type="button" onClick={onClick} style={styles.button}>
      {label}
    </button>
  );
}

export function DevControls({ services }: { services: PreviewServices }): ReactElement {
  const { clock, device, reminders, connectivity } = services;
  const [, render] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(() => {
      reminders.fireDue();
      render();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reminders]);

  /** Changes the fake system while the app is away, then brings the app to the foreground. */
  const changeSystem = (change: () => void) => (): void => {
    change();
    reminders.fireDue();
    device.setForeground(true);
    render();
  };
  const advanceClock = (hourCount: number): (() => void) =>
    changeSystem(() => clock.setTime(clock.getTime() + hourCount * HOUR_MS));
  const { date, time } = toLocalDateTime(clock.getTime(), clock.getTimeZone());
  const nextPermission = reminders.permission === 'denied' ? 'granted' : 'denied';

  return (
    <aside aria-label="Dev controls" style={styles.panel}>
      <b>Data</b>
      <div>
        <Control
          label="English sample"
          onClick={() => relaunch({ data: 'sample', settings: { language: 'en' } })}
        />
        <Control
          label="Korean sample"
          onClick={() => relaunch({ data: 'sample', settings: { language: 'ko' } })}
        />
        <Control
          label="10,000 tasks"
          onClick={() => relaunch({ data: { taskCount: 10_000, profile: 'detailed' } })}
        />
        <Control label="Clear" onClick={() => relaunch({ data: 'empty' })} />
      </div>
      <b>{`Clock: ${date} ${time}`}</b>
      <div>
        <Control label="+1 hour" onClick={advanceClock(1)} />
        <Control label="+1 day" onClick={advanceClock(24)} />
        <Control label="+1 week" onClick={advanceClock(7 * 24)} />
        <Control label="Reset" onClick={changeSystem(() => clock.reset())} />
      </div>
      <b>System</b>
      <div>
        <Control
          label={`Notifications: ${reminders.permission}`}
          onClick={changeSystem(() => Object.assign(reminders, { permission: nextPermission }))}
        />
        <Control
          label={connectivity.isConnected ? 'Online' : 'Offline'}
          onClick={changeSystem(() => connectivity.setConnected(!connectivity.isConnected))}
        />
      </div>
      <b>{`Reminders: ${reminders.pending.size} scheduled, ${reminders.fired.length} fired`}</b>
      {reminders.fired
        .slice(-SHOWN_REMINDER_COUNT)
        .reverse()
        .map(({ id, fireAt, title, body, hasStartAction }) => (
          <div key={`${id} ${fireAt}`} style={styles.reminder}>
            <b>{title}</b>
            <div>{body}</div>
            <Control label="Open" onClick={() => reminders.respond({ reminderId: id, action: 'open' })} />
            {hasStartAction && (
              <Control label="Start" onClick={() => reminders.respond({ reminderId: id, action: 'start' })} />
            )}
          </div>
        ))}
    </aside>
  );
}

const { surface, text, border } = PALETTES.light;

const styles = {
  panel: {
    width: 250,
    maxHeight: '96vh',
    overflowY: 'auto',
    display: 'grid',
    gap: 8,
    font: '12px system-ui',
    color: text,
  },
  button: {
    margin: '4px 4px 0 0',
    padding: '5px 9px',
    border: `1px solid ${border}`,
    borderRadius: 8,
    background: surface,
    font: 'inherit',
    cursor: 'pointer',
  },
  reminder: { padding: 10, borderRadius: 12, background: surface, whiteSpace: 'pre-line' },
} satisfies Record<string, CSSProperties>;
