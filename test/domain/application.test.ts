import { canAddToDay, getAppliedAtError } from '../../src/domain/application';
import { noteSchema, spfSchema } from '../../src/domain/fieldSchemas';
import { parseDay } from './days';

it.each([
  ['2027-06-15T10:05:00', null],
  ['2027-06-15T10:05:01', 'inFuture'],
  ['2026-06-15T10:00:00', null],
  ['2026-06-15T09:59:59', 'tooOld'],
])('at 2027-06-15 10:00, the error for appliedAt %s is %s', (appliedAt, expectedError) => {
  expect(getAppliedAtError(new Date(appliedAt), new Date('2027-06-15T10:00'))).toBe(expectedError);
});

it.each([
  ['2027-06-16', false],
  ['2027-06-15', true],
  ['2026-06-16', true],
  ['2026-06-15', false],
])('on 2027-06-15, canAddToDay for %s is %s', (date, expected) => {
  expect(canAddToDay(parseDay(date), parseDay('2027-06-15'))).toBe(expected);
});

it.each([null, 1, 100])('accepts an SPF of %s', spf => {
  expect(spfSchema.safeParse(spf).success).toBe(true);
});

it.each([0, 101, 30.5, NaN])('rejects an SPF of %s', spf => {
  expect(spfSchema.safeParse(spf).error?.issues[0].message).toBe('spfOutOfRange');
});

it('limits a note to 500 characters', () => {
  expect(noteSchema.safeParse('a'.repeat(500)).success).toBe(true);
  expect(noteSchema.safeParse('a'.repeat(501)).error?.issues[0].message).toBe('noteTooLong');
});
