import { execFileSync } from 'node:child_process';
import { addMinutesToLocalDateTime, getWeekStart } from './dates';

// A process reads its time zone once, so each zone needs its own.
it.each(['America/Mexico_City', 'Europe/Madrid'])(
  'keeps 2024-03-01 on 1 March in %s',
  (timeZone) => {
    const script = `
    const { parseLocalDate, toLocalDate } = require('./src/domain/dates');
    const { formatDate } = require('./src/i18n/dateFormats');
    console.log(formatDate(toLocalDate(parseLocalDate('2024-03-01'))));`;

    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('1 mar 2024');
  },
);

it('adds wall-clock minutes across a clock change', () => {
  expect(addMinutesToLocalDateTime('2027-03-28T01:30', 120)).toBe('2027-03-28T03:30');
});

it('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});
