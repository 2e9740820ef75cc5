import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { REMINDER_ACTIONS } from '../../src/domain/reminders/reminderActions';
import { i18n } from '../../src/i18n';
import type { FakeReminderScheduler } from '../../test/fakes/FakeReminderScheduler';

export function RemindersSection({ scheduler }: { scheduler: FakeReminderScheduler }): ReactNode {
  const pending = scheduler.listPending();
  const [next] = pending;
  const delivered = scheduler.listDelivered().at(-1);

  return (
    <>
      <h2>Notifications</h2>
      <p>
        {pending.length} pending
        {next && `. Next: ${next.kind}, ${format(next.fireAt, 'EEE HH:mm')}`}
      </p>
      <button disabled={!next} onClick={() => scheduler.fireNextReminder()}>
        Fire next reminder
      </button>
      {delivered && (
        <>
          <p>
            <strong>{delivered.title}</strong>
            <br />
            {delivered.body}
          </p>
          {REMINDER_ACTIONS[delivered.category].map(action => (
            <button key={action} onClick={() => scheduler.pressAction(delivered, action)}>
              {i18n.t(`reminders.actions.${action}`)}
            </button>
          ))}
          <button onClick={() => scheduler.pressAction(delivered, 'open')}>Tap notification</button>
        </>
      )}
    </>
  );
}
