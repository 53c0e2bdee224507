import { afterEach, expect, test, vi } from 'vitest';
import { formatCalendarDate } from './tournamentText';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Toronto', 'Asia/Tokyo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a start date of 11 June reads 11 June in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatCalendarDate('2027-06-11')).toMatch(/\b11\b/);
  },
);
