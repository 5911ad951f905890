import { formatRelativeTime } from '../relativeTime';

const NOW = Date.parse('2027-03-20T15:00:00');

describe('formatRelativeTime', () => {
  it.each([
    ['2027-03-20T14:59:01', 'just now'],
    ['2027-03-20T14:59:00', '1 min ago'],
    ['2027-03-20T14:00:01', '59 min ago'],
    ['2027-03-20T13:10:00', '1 hour ago'],
    ['2027-03-20T00:00:00', '15 hours ago'],
    ['2027-03-19T23:59:00', 'yesterday'],
    ['2027-03-14T12:00:00', '6 days ago'],
    ['2027-03-13T12:00:00', '13 Mar'],
    ['2026-12-31T12:00:00', '31 Dec 2026'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(formatRelativeTime(Date.parse(localTime), NOW)).toBe(expected);
  });

  it('formats a timestamp ahead of the clock as "just now"', () => {
    expect(formatRelativeTime(NOW + 3_600_000, NOW)).toBe('just now');
  });
});
