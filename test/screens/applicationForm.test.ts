import { fireEvent, screen } from '@testing-library/react-native';
import { buildApplication } from '../builders/records';
import {
  enterText,
  getApplicationRowLabels,
  getStatusText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  setWheelValue,
  simulateEvent,
} from '../harness/app';
import { getButton, getHeading } from './queries';

const NOW = '2027-06-15T13:00';

async function openAddForm() {
  const app = await launchApp({ now: NOW });
  await pressButton('Log with details');
  return app;
}

async function openEditForm(fields = {}) {
  const application = buildApplication({ appliedAt: '2027-06-15T12:00', ...fields });
  const app = await launchApp({ now: NOW, applications: [application] });
  await pressButton(/^12:00, /);
  return app;
}

async function setAppliedAt(time: string) {
  await pressButton(/^Time, /);
  await setWheelValue('Time', new Date(time));
}

describe('fields', () => {
  it('saves the time, SPF, areas and note', async () => {
    await openAddForm();

    await setAppliedAt('2027-06-15T12:20');
    await pressControl('radio', 'SPF 30');
    await pressControl('checkbox', 'Arms');
    await pressControl('checkbox', 'Face');
    await enterText('Note', 'Beach');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['12:20, SPF 30 · Face, arms, Has a note']);
  });

  it('shows the values of the edited entry', async () => {
    await openEditForm({ spf: 15, areas: ['lips'], note: 'Beach' });

    expect(getButton('Time, Today, 12:00')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('SPF 15');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Lips');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Beach');
  });

  it('clears the SPF, an area and the note', async () => {
    await openEditForm({ spf: 15, areas: ['lips'], note: 'Beach' });

    await pressControl('radio', 'SPF None');
    await pressControl('checkbox', 'Lips');
    await enterText('Note', '');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['12:00, Quick log']);
  });

  it('saves an SPF from the wheel', async () => {
    await openAddForm();

    await pressControl('radio', 'SPF Other');
    await setWheelValue('SPF from 1 to 100', 100);
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['13:00, SPF 100']);
  });

  it.each([
    ['15 min ago', '12:45'],
    ['30 min ago', '12:30'],
    ['60 min ago', '12:00'],
  ])('sets the time with the shortcut "%s"', async (shortcut, expectedTime) => {
    await openAddForm();

    await pressButton(shortcut);

    expect(getButton(`Time, Today, ${expectedTime}`)).toBeOnTheScreen();
  });

  it('gives later quick logs its details after "Use for quick logs"', async () => {
    await openEditForm({ spf: 30, areas: ['face'], note: 'Beach' });
    await pressControl('switch', /^Use for quick logs/);
    await pressButton('Save');

    await pressButton('Log sunscreen');

    expect(getApplicationRowLabels()[0]).toBe('13:00, SPF 30 · Face');
  });

  it('leaves later quick logs empty without "Use for quick logs"', async () => {
    await openEditForm({ spf: 30, areas: ['face'] });
    await pressButton('Save');

    await pressButton('Log sunscreen');

    expect(getApplicationRowLabels()[0]).toBe('13:00, Quick log');
  });
});

describe('saving', () => {
  it('shows "Due now" after an entry for 10:00 is added at 13:00', async () => {
    await openAddForm();

    await setAppliedAt('2027-06-15T10:00');
    await pressButton('Save');

    expect(getStatusText()).toBe('Time to reapply Due now, Last applied 10:00');
  });

  it('moves the reapply time with the time of the latest entry', async () => {
    await openEditForm();

    await pressButton('30 min ago');
    await pressButton('Save');

    expect(getStatusText()).toMatch(/^Reapply by 14:30/);
  });

  it('adds one entry when Save is pressed twice', async () => {
    await openAddForm();
    const saveButton = getButton('Save');

    await simulateEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getApplicationRowLabels()).toEqual(['13:00, Quick log']);
  });

  it('shows an error and keeps the input when storage rejects the write', async () => {
    const { services } = await openAddForm();
    await enterText('Note', 'Beach');
    services.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /That couldn't be saved/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Beach');
  });
});

describe('validation', () => {
  it.each([
    ['2027-06-15T13:06', "The time can't be in the future."],
    ['2026-06-15T12:59', 'Choose a time within the past 365 days.'],
  ])('blocks the time %s, and shows and announces "%s"', async (time, message) => {
    const { services, store } = await openAddForm();

    await setAppliedAt(time);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(services.accessibility.announcements).toContain(message);
    expect(store.records.history.getApplicationCount()).toBe(0);
  });

  it('announces the error again when it blocks Save', async () => {
    const { announcements } = (await openAddForm()).services.accessibility;
    await setAppliedAt('2027-06-16T13:00');
    announcements.length = 0;

    await pressButton('Save');

    expect(announcements).toEqual(["The time can't be in the future."]);
  });

  it('removes the message when the time is corrected to 5 minutes ahead', async () => {
    await openAddForm();
    await setAppliedAt('2027-06-15T13:06');

    await setWheelValue('Time', new Date('2027-06-15T13:05'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('blocks a note of 501 characters without truncating it', async () => {
    await openAddForm();

    await enterText('Note', 'a'.repeat(501));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveAccessibleName(/500 characters or fewer/);
    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  });
});

describe('entry that is 400 days old', () => {
  async function openOldEntry() {
    await launchApp({ applications: [buildApplication({ appliedAt: '2026-05-11T09:00' })] });
    await openTab('History');
    await pressButton(/^09:00, /);
  }

  it('saves a changed note', async () => {
    await openOldEntry();

    await enterText('Note', 'Lisbon');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['09:00, Quick log, Has a note']);
  });

  it('applies the 365-day limit to a changed time', async () => {
    await openOldEntry();

    await setAppliedAt('2026-05-11T09:30');

    expect(screen.getByRole('alert')).toHaveAccessibleName(/within the past 365 days/);
  });
});

describe('leaving', () => {
  it('closes an unchanged form without a confirmation', async () => {
    const { services } = await openEditForm();

    await pressButton('Cancel');

    expect(getButton('Log sunscreen')).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('asks before it discards unsaved edits', async () => {
    const { services } = await openEditForm();
    await pressControl('radio', 'SPF 50');

    await pressButton('Cancel');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
    expect(getApplicationRowLabels()).toEqual(['12:00, Quick log']);
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const { services } = await openEditForm();
    services.dialogs.shouldConfirm = false;
    await pressButton('15 min ago');

    await pressButton('Cancel');

    expect(getButton('Time, Today, 12:45')).toBeOnTheScreen();
  });

  it('deletes an edited entry after a single confirmation', async () => {
    const { services } = await openEditForm();
    await enterText('Note', 'Beach');

    await pressButton('Delete application');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Delete this application?' }]);
    expect(screen.getByText('No sunscreen logged yet today')).toBeOnTheScreen();
  });

  it('keeps the entry when the user cancels the deletion', async () => {
    const { services, store } = await openEditForm();
    services.dialogs.shouldConfirm = false;

    await pressButton('Delete application');

    expect(getHeading('Edit application')).toBeOnTheScreen();
    expect(store.records.history.getApplicationCount()).toBe(1);
  });
});
