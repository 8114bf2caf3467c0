import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

test.each([
  ['Pacific/Tongatapu', '2027-01-10T00:15'],
  ['Pacific/Pago_Pago', '2027-01-10T23:45'],
])('due today in %s at %s is that day on the server, three days later', (TZ, localTime) => {
  const output = execFileSync(process.execPath, [join(__dirname, 'raiseToday.ts'), localTime], {
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toMatchObject([{ proposedDue: '2027-01-10', state: 'in_workflow' }]);
});
