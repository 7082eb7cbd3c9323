import { toLocalDate } from './dates';
import { verdictFor, verdictWeek } from './verdict';

test.each([
  [0, 0, 'critical'],
  [1, 3, 'critical'],
  [1, -3, 'critical'],
  [1.5, -1, 'declining'],
  [1.5, -0.5, 'steady'],
  [5, 0, 'steady'],
  [5, 0.5, 'steady'],
  [1.5, 1, 'improving'],
])('%d lives with a net of %d is %s', (lives, net, verdict) => {
  expect(verdictFor(lives, net)).toBe(verdict);
});

test.each([
  ['2026-03-08', '23:59', '2026-02-23'],
  ['2026-03-09', '00:00', '2026-02-23'],
  ['2026-03-09', '08:59', '2026-02-23'],
  ['2026-03-09', '09:00', '2026-03-02'],
  ['2026-03-10', '08:00', '2026-03-02'],
  ['2026-03-15', '23:59', '2026-03-02'],
  ['2027-01-04', '09:00', '2026-12-28'],
])('on %s at %s the verdict is for the week of %s', (day, time, weekStart) => {
  expect(verdictWeek(toLocalDate(day, time))).toBe(weekStart);
});
