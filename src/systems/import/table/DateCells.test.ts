import { parseRecordDate } from '@/systems/import/table/DateCells';

const BLANK_CELLS = { date: '', year: '', month: '', day: '' };

test.each([
  { date: '1995-03-22' },
  { date: '1995-03-22T23:30:00Z' },
  { date: '3/22/1995' },
  { date: '22.3.1995' },
  { date: '22-Mar-1995' },
  { date: 'March 22, 1995' },
  { year: '1995.0', month: '3.0', day: '22.0' },
])('reads %j as that local day', (cells) => {
  const timestamp = parseRecordDate({ ...BLANK_CELLS, ...cells });

  expect(new Date(timestamp).toDateString()).toBe('Wed Mar 22 1995');
});

test.each([
  {},
  { date: '1979' },
  { date: '1979-05' },
  { date: '1979-00-00' },
  { date: '1979-02-30' },
  { date: '1979-05-01/1979-05-31' },
  { date: '3/9/1995' },
  { year: '1979', month: '5' },
  { date: '1979-01-01T00:00:00', year: '1979' },
])('leaves %j unknown', (cells) => {
  expect(parseRecordDate({ ...BLANK_CELLS, ...cells })).toBeNull();
});
