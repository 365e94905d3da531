import vocabulary from '../../data/receiptVocabulary.json';
import { countDaysBetween, getYear, type CalendarDate } from '../common/calendarDate';
import { parseDateText, type DateOrder } from '../common/dateText';
import { createKeywordMatcher } from '../common/words';
import { getUniqueValue, listBest } from './candidates';

const MAX_AGE_YEARS = 25;
const MAX_RECENT_DAYS = 21;
const SCORES = { occurrence: 2, time: 3, issueLabel: 2, entry: 1 };

export const TIME_PATTERN = /(?<!\d)\d{1,2}:[0-5]\d(?::[0-5]\d)?(?![.,]?\d)/g;
export const DATE_PATTERN = new RegExp(
  [
    // 2026-03-14, 14.03.2026 and 3/14/26
    /(?<!\d|\d[./-])(?:\d{4}|\d{1,2}) ?([./-]) ?\d{1,2} ?\1 ?(?:\d{4}|\d{1,2})(?!\d|\1\d)/,
    // 14 Mar 2026 and 14 de marzo de 2026
    /(?<!\d[.,:]?)\d{1,2}(?:st|nd|rd|th| de)?[ ./-]{0,2}[a-zà-žа-я]{3,10}(?: de)?[ .,/-]{0,2}\d{4}(?![.,:/-]?\d)/,
    // 14-MAR-26
    /(?<!\d[.,:]?)\d{1,2}[ ./-]?[a-zà-žа-я]{3}[ ./'-]{0,2}\d{2}(?![.,:/-]?\d|,? \d{4})/,
    // March 14, 2026
    /(?<![a-zà-žа-я])[a-zà-žа-я]{3,9}[ ./-]{1,2}\d{1,2}(?:st|nd|rd|th)?[ ,/-]{1,2}\d{4}(?![.,]?\d)/,
    // 2026年3月14日
    /\d{4}[年년] ?\d{1,2}[月월] ?\d{1,2}/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

const findDateLabel = createKeywordMatcher(vocabulary.dateLabels);

export interface DateContext {
  /** ISO 3166-1 alpha-2. It decides the order of a date such as `03/04/26`. */
  countryCode: string;
  today: CalendarDate;
}

interface DateCandidate {
  date: CalendarDate;
  score: number;
  hasTime: boolean;
}

function listDateOrders(text: string, countryCode: string): DateOrder[] {
  // Countries that put the month first do not separate it with a period.
  const isMonthFirst = vocabulary.monthFirstCountries.includes(countryCode) && !text.includes('.');
  const otherOrders = (['monthFirst', 'yearFirst'] as const).filter((order) =>
    vocabulary.mixedOrderCountries[order].includes(countryCode),
  );
  return [isMonthFirst ? 'monthFirst' : 'dayFirst', ...otherOrders];
}

/** Parses `text` in the country's orders, or in a foreign order when that date does not exist. */
function parseDate(text: string, { countryCode, today }: DateContext): CalendarDate | null {
  const listReadings = (orders: DateOrder[]): CalendarDate[] =>
    orders.flatMap((order) => parseDateText(text, order) ?? []);
  const localDates = listReadings(listDateOrders(text, countryCode));
  const dates = localDates.length > 0 ? localDates : listReadings(['dayFirst', 'monthFirst']);
  const pastDates = dates.filter((date) => date <= today && getYear(today) - getYear(date) <= MAX_AGE_YEARS);
  // Receipts are usually scanned soon after the purchase, so a recent reading resolves an ambiguous order.
  const recentDates = pastDates.filter((date) => countDaysBetween(date, today) <= MAX_RECENT_DAYS);
  return getUniqueValue(pastDates) ?? getUniqueValue(recentDates);
}

function containsTime(row: string): boolean {
  return row.search(TIME_PATTERN) >= 0;
}

/** A date's label is the text before it in its row or, failing that, a previous row without a value of its own. */
function listCandidates(rows: string[], rowIndex: number, context: DateContext): DateCandidate[] {
  const [previousRow = '', row = '', nextRow = ''] = [rows[rowIndex - 1], rows[rowIndex], rows[rowIndex + 1]];
  const hasTime = containsTime(row);
  const heading = hasTime || /\d/.test(previousRow) ? '' : previousRow;
  const isInFooter = rowIndex > rows.length / 2 && ![previousRow, row, nextRow].some(containsTime);
  return [...row.matchAll(DATE_PATTERN)].flatMap((match, matchIndex, matches) => {
    const date = parseDate(match[0], context);
    const label =
      findDateLabel(row.slice(matches[matchIndex - 1]?.index, match.index)) ?? findDateLabel(heading);
    if (!date || label === 'other') return [];
    // A date within a sentence of the footer belongs to an offer.
    if (!label && isInFooter && /\p{L}{2}/u.test(row.slice(0, match.index))) return [];
    if (label === 'entry') return { date, score: SCORES.entry, hasTime };
    const score = SCORES.occurrence + (hasTime ? SCORES.time : 0) + (label ? SCORES.issueLabel : 0);
    return { date, score, hasTime };
  });
}

/** Returns the date of the purchase, or null when there is none or several are equally likely. */
export function findReceiptDate(rows: string[], context: DateContext): CalendarDate | null {
  const candidates = rows.flatMap((_, rowIndex) => listCandidates(rows, rowIndex, context));
  const candidatesByDate = new Map<CalendarDate, DateCandidate>();
  for (const { date, score, hasTime } of candidates) {
    const previous = candidatesByDate.get(date) ?? { score: 0, hasTime: false };
    candidatesByDate.set(date, { date, score: previous.score + score, hasTime: previous.hasTime || hasTime });
  }
  const best = listBest([...candidatesByDate.values()]);
  // Several dates with times are the start and the end of a stay or a charge, which is paid at its end.
  if (best.length > 1 && !best.every(({ hasTime }) => hasTime)) return null;
  const dates = best.map(({ date }) => date).sort();
  return dates.at(-1) ?? null;
}
