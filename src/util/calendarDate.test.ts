import { execFileSync } from 'node:child_process';

// A Jest worker cannot change its own time zone.
const SCRIPT = `
    const { addDays, getCalendarDate } = require('./src/util/calendarDate.ts');
    console.log(getCalendarDate('2027-01-11'), addDays('2018-11-03', 1), addDays('2027-01-11', -90));
`;

test.each(['America/Sao_Paulo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'a calendar date keeps its day in %s',
    (timeZone) => {
        const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
            env: { ...process.env, TZ: timeZone }
        });
        expect(String(output).trim()).toBe('2027-01-11 2018-11-04 2026-10-13');
    }
);
