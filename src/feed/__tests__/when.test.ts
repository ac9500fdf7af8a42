import { describeAge, describeDay } from '../when';

const local = (text) => new Date(text).getTime();
const NOW = local('2027-01-12T00:10');

test.each([
  ['2027-01-12T00:11', 'Today', 'Just now'],
  ['2027-01-11T23:50', 'Yesterday', '20 min ago'],
  ['2027-01-11T07:00', 'Yesterday', '17 h ago'],
  ['2027-01-06T07:00', 'Wednesday', 'Wednesday'],
  ['2027-01-05T23:00', 'January 5', 'January 5'],
  ['2026-12-31T07:00', 'December 31, 2026', 'December 31, 2026'],
])('just after midnight, %s is "%s" and "%s"', (at, day, age) => {
  expect([describeDay(local(at), NOW), describeAge(local(at), NOW)]).toEqual([day, age]);
});
