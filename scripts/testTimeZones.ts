// Runs the date tests once per time zone. Node reads TZ at start-up, so each zone needs its own process.

import { execFileSync } from 'node:child_process';

/** Both ends of the offset range, daylight saving in both hemispheres, and a change at midnight. */
const TIME_ZONES = [
  'America/New_York',
  'Asia/Seoul',
  'Pacific/Auckland',
  'Pacific/Pago_Pago',
  'America/Santiago',
];
const TEST_PATTERN = 'calendarDate|timeZone|startDate|checkpoints|risk|recurrence\\.|locale';

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), TEST_PATTERN, '--selectProjects', 'logic'],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
}
