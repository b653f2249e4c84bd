import {addDays, getMonthRange, toBusinessDay} from '../../../src/domain/day';
import {formatDay, formatTime} from '../../../src/domain/format-date';

const JAKARTA_OFFSET_MINUTES = 420;
const JAKARTA_NEW_YEAR = Date.UTC(2025, 11, 31, 17);

export function runProbe() {
  return {
    dayBeforeMidnight: toBusinessDay(
      JAKARTA_NEW_YEAR - 1,
      JAKARTA_OFFSET_MINUTES,
    ),
    dayAtMidnight: toBusinessDay(JAKARTA_NEW_YEAR, JAKARTA_OFFSET_MINUTES),
    leapDay: addDays('2028-02-28', 1),
    monthRange: getMonthRange('2026-02-10'),
    indonesianDay: formatDay('2026-05-17', 'id'),
    englishDay: formatDay('2026-05-17', 'en'),
    indonesianTime: formatTime(JAKARTA_NEW_YEAR, JAKARTA_OFFSET_MINUTES, 'id'),
  };
}

export const expected = {
  dayBeforeMidnight: '2025-12-31',
  dayAtMidnight: '2026-01-01',
  leapDay: '2028-02-29',
  monthRange: {from: '2026-02-01', to: '2026-02-28'},
  indonesianDay: '17 Mei 2026',
  englishDay: '17 May 2026',
  indonesianTime: '00.00',
};
