import { seededStandIn } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { rememberPlace } from '../../../application/checklist/stoppingPlace.ts';
import { fakePhone } from '../../../test-utils/fakePhone.ts';
import { renderApp, tap } from '../../../test-utils/renderApp.tsx';
import { openOverview } from './steps.ts';

const mockRendered: string[] = [];

// The real buttons, which tell each time that their row is rendered.
jest.mock('../ResultButtons.tsx', () => {
  const { ResultButtons } = jest.requireActual('../ResultButtons.tsx');
  return {
    ResultButtons(props: { itemNumber: string }) {
      mockRendered.push(props.itemNumber);
      return <ResultButtons {...props} />;
    },
  };
});

/** A phone that counts the rows which SQLite hands to the app. */
function countingPhone() {
  const phone = fakePhone();
  const read = { rows: 0 };
  const { device } = phone;
  phone.device = () => {
    const real = device();
    return {
      ...real,
      async openDatabase(name) {
        const connection = await real.openDatabase(name);
        return {
          ...connection,
          async all<Row>(...query: Parameters<typeof connection.all>) {
            const rows = await connection.all<Row>(...query);
            read.rows += rows.length;
            return rows;
          },
        };
      },
    };
  };
  return { phone, read };
}

test('in a section of 5,000 items, opening reads a screenful and a tap renders one row', async () => {
  const { phone, read } = countingPhone();
  await renderApp({ phone, standIn: await seededStandIn({ itemCount: 10_000 }), offline: true });
  await openOverview();

  read.rows = 0;
  await tap(/^Tools/);
  expect(await screen.findByText('0/5000')).toBeVisible();
  expect(read.rows).toBeLessThan(100);

  for (const number of ['1.1', '1.2']) {
    mockRendered.length = 0;
    read.rows = 0;
    await tap(`Compliant, item ${number}`, 'radio');
    expect(mockRendered).toEqual([number]);
    expect(read.rows).toBeLessThan(30);
  }
  expect(screen.getByText('2/5000')).toBeVisible();
});

test('after resuming, a tap does not read the overview that opened beneath', async () => {
  const { phone } = await renderApp({
    offline: true,
    standIn: await seededStandIn({ itemCount: 200 }),
    prepare: (me) =>
      rememberPlace(me, { auditId: 'hangar', position: 0, asList: true, open: true }),
  });
  const statements: string[] = [];
  phone.beforeSql = (sql) => void statements.push(sql);
  await tap('Compliant, item 1.1', 'radio');
  expect(screen.getByText('1 of 200')).toBeVisible();
  expect(statements.filter((sql) => sql.includes('json_group_array'))).toEqual([]);
});
