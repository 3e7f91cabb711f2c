import { readClock, readDay } from './spelling';

it.each([
  '2027-03-01',
  '2027/3/1',
  '01.03.2027',
  ' 1. 3. 2027 ',
  '01.03.27',
  'Mo, 01.03.2027',
  'Montag, 1. März 2027',
  '01-Mar-27',
  'March 1, 2027',
  '01.03.2027 00:00:00',
])('reads %p as the first of March', (text) => {
  expect(readDay(text)).toBe('2027-03-01');
});

it.each([
  ['13/03/2027', '2027-03-13'],
  ['03/03/2027', '2027-03-03'],
  ['01/03/2027', undefined],
  ['30.02.2027', undefined],
  ['1.13.2027', undefined],
  ['1. Xyz 2027', undefined],
  ['46447', undefined],
  ['', undefined],
])('reads the day %p as %p', (text, day) => {
  expect(readDay(text)).toBe(day);
});

it.each([
  ['7:15', 7.25],
  ['07.15 Uhr', 7.25],
  ['07:15:00', 7.25],
  ['7:15 PM', 19.25],
  ['12:30 am', 0.5],
  ['24:00', 24],
])('reads the time %p', (text, hours) => {
  expect(readClock(text)).toEqual({ secondsSinceMidnight: hours * 3600 });
});

it.each(['24:01', '7:60', '7,25', '7.5', '715', '13:00 pm'])('takes %p for no time', (text) => {
  expect(readClock(text)).toBeUndefined();
});
