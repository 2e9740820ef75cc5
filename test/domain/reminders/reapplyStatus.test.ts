import { getReapplyStatus } from '../../../src/domain/reminders/reapplyStatus';
import { buildReminderState } from './buildReminderState';

it.each([
  ['2027-06-15T11:59:59', 'counting'],
  ['2027-06-15T12:00:00', 'due'],
  ['2027-06-15T18:00:59', 'due'],
  ['2027-06-15T18:01:00', 'windowEnded'],
  ['2027-06-16T00:00:00', 'notLogged'],
])('after a log at 10:00, the status at %s is %s', (now, expectedKind) => {
  const state = buildReminderState({ appliedAt: '2027-06-15T10:00' });

  expect(getReapplyStatus(state, new Date(now)).kind).toBe(expectedKind);
});

it.each(['06:30', '17:00', '20:00'])('is outsideWindow after a log at %s', time => {
  const appliedAt = `2027-06-15T${time}`;

  const status = getReapplyStatus(buildReminderState({ appliedAt }), new Date(appliedAt));

  expect(status.kind).toBe('outsideWindow');
});

it('is disabled when reapply reminders are off', () => {
  const state = buildReminderState({
    appliedAt: '2027-06-15T10:00',
    settings: { reapplyEnabled: false },
  });

  expect(getReapplyStatus(state, new Date('2027-06-15T12:00')).kind).toBe('disabled');
});

describe('with repeats on, after a log at 06:30', () => {
  const options = { appliedAt: '2027-06-15T06:30', settings: { reapplyRepeatEnabled: true } };

  it('shows no reapply time before the window opens', () => {
    const status = getReapplyStatus(buildReminderState(options), new Date('2027-06-15T08:59'));

    expect(status.kind).toBe('outsideWindow');
  });

  it('is due since 08:30 once the window opens', () => {
    const status = getReapplyStatus(buildReminderState(options), new Date('2027-06-15T09:00'));

    expect(status).toMatchObject({ kind: 'due', reapplyTime: new Date('2027-06-15T08:30') });
  });
});
