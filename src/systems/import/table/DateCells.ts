import type { Timestamp } from '@/types/Models';
import { memoizeByKey } from '@/utils/memoizeByKey';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MILLISECONDS_PER_DAY = 86_400_000;
/** No herbarium is older. Portals write an unknown year as 0 or 9999. */
const MIN_YEAR = 1500;
const MAX_YEAR = 2999;
/** A time may follow. A slash after the date starts the end of a range, which does not match. */
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d\d?|[A-Za-z]+)[-/. ](\d\d?)(?:[T ][^/]*)?$/;
const YEAR_LAST_PATTERN = /^(\w+)[-/. ]+(\w+)[-/., ]+(\d{4})(?: [^/]*)?$/;

export interface DateCells {
  date: string;
  year: string;
  month: string;
  day: string;
}

function parseMonth(month: string): number {
  return Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
}

/** Cached, because a conversion from local time costs Hermes more than the rest of a row. */
const getMonthDetails = memoizeByKey((monthsSinceYearZero: number) => {
  const year = Math.floor(monthsSinceYearZero / 12);
  const monthIndex = monthsSinceYearZero % 12;
  return {
    firstNoon: new Date(year, monthIndex, 1, 12).getTime(),
    dayCount: new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate(),
  };
});

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return value >= min && value <= max && Number.isInteger(value);
}

/** Returns about local noon, which is the same day in most time zones, or null for no such day. */
function createTimestamp(yearText = '', monthText = '', dayText = ''): Timestamp | null {
  const year = Number(yearText);
  const monthIndex = parseMonth(monthText) - 1;
  const day = Number(dayText);
  if (!isIntegerInRange(year, MIN_YEAR, MAX_YEAR) || !isIntegerInRange(monthIndex, 0, 11)) {
    return null;
  }
  const { firstNoon, dayCount } = getMonthDetails(year * 12 + monthIndex);
  return isIntegerInRange(day, 1, dayCount) ? firstNoon + (day - 1) * MILLISECONDS_PER_DAY : null;
}

/** 22/5/2000 and 5/22/2000 each have one reading. 3/9/1995 has two, so it is unknown. */
function parseYearLastDate(text: string): Timestamp | null {
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  const monthFirst = createTimestamp(year, first, second);
  const dayFirst = createTimestamp(year, second, first);
  const isAmbiguous = monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;
  return isAmbiguous ? null : (monthFirst ?? dayFirst);
}

/** Returns the record's day, or null when it is missing, partial, a range or ambiguous. */
export function parseRecordDate(cells: DateCells): Timestamp | null {
  const timestamp = createTimestamp(cells.year, cells.month, cells.day);
  if (timestamp !== null || cells.date === '') {
    return timestamp;
  }
  const match = YEAR_FIRST_PATTERN.exec(cells.date);
  if (!match) {
    return parseYearLastDate(cells.date);
  }
  // GBIF pads a partial date to the first of the month, and leaves the day column blank.
  const isPadded = cells.year !== '' && cells.day === '' && Number(match[3]) === 1;
  return isPadded ? null : createTimestamp(match[1], match[2], match[3]);
}
