import memoize from 'lodash/memoize';
import { MEGABYTE } from '../constants/limits';
import { splitIsoDate } from '../utils/dateText';
import { roundDecimal } from '../utils/numberText';

// Native calendars are Julian before October 1582, so dates are formatted in this leap year and the year is replaced.
const SURROGATE_YEAR = 2000;
const DATE_OPTIONS = { timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn', year: 'numeric' };

const createDateFormatter = (locale, options) => {
  const formatter = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, ...options });
  const formatTimestamp = memoize((timestamp) => formatter.format(timestamp).replace(/[\u200e\u200f]/g, ''));
  return (isoDate) => {
    const [year, month, day = 1] = splitIsoDate(isoDate);
    const text = formatTimestamp(Date.UTC(SURROGATE_YEAR, month - 1, day, 12));
    // Hermes on iOS ignores the calendar and numbering options, so the surrogate year can be absent.
    return text.includes(SURROGATE_YEAR) ? text.replace(SURROGATE_YEAR, year) : isoDate;
  };
};

const createDateFormats = (locale) => {
  const sample = createDateFormatter(locale, { month: '2-digit', day: '2-digit' })('1999-11-22');
  const dayFirstOrder = sample.indexOf('22') < sample.indexOf('11') ? 'dmy' : 'mdy';
  const dateOrder = sample.startsWith('1999') ? 'ymd' : dayFirstOrder;
  const separator = /[./-]/.exec(sample)?.[0] ?? '/';
  const timeFormatter = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  return {
    dateOrder,
    formatDate: createDateFormatter(locale, { month: 'long', day: 'numeric' }),
    formatMonth: createDateFormatter(locale, { month: 'long' }),
    formatTime: (date) => timeFormatter.format(date),
    /** Reorders the three parts of "YYYY-MM-DD" into the locale's numeric form. */
    formatNumericDate: (isoDate) => {
      const [y, m, d] = isoDate.split('-');
      return Array.from(dateOrder, (part) => ({ y, m, d })[part]).join(separator);
    },
    formatMonthName: memoize((month) =>
      new Intl.DateTimeFormat(locale, { month: 'long', calendar: 'gregory' }).format(
        new Date(SURROGATE_YEAR, month - 1, 15),
      ),
    ),
  };
};

const createNumberFormats = (locale) => {
  const getFormatter = memoize(
    (decimals) => new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  const formatNumber = (number, decimals = 0) => getFormatter(decimals).format(roundDecimal(number, decimals));
  return { formatNumber, decimalMark: formatNumber(1.5, 1).includes(',') ? ',' : '.' };
};

/** Number, date and collation conventions of the BCP 47 tag `locale`. */
export const createFormats = (locale) => ({
  ...createDateFormats(locale),
  ...createNumberFormats(locale),
  compareText: new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' }).compare,
});

export const formatByteCount = (byteCount, { t, formatNumber }) => {
  const megabytes = byteCount / MEGABYTE;
  if (megabytes >= 1000) return t('units.gigabytes', { size: formatNumber(megabytes / 1000, 1) });
  if (megabytes >= 1) return t('units.megabytes', { size: formatNumber(megabytes, megabytes < 10 ? 1 : 0) });
  return t('units.kilobytes', { size: formatNumber(Math.ceil(byteCount / 1000)) });
};
