import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
  simulateEvent,
} from '../harness/app';
import { buildApplications, buildJuneApplications } from './applications';
import { getButton, getHeading, getLabels } from './queries';

async function openHistory(options: Parameters<typeof launchApp>[0] = {}) {
  const { services } = await launchApp({ now: '2027-06-15T10:00', ...options });
  await openTab('History');
  return services;
}

describe('list', () => {
  it('shows the empty state', async () => {
    await openHistory();

    expect(getHeading('Your history will appear here.')).toBeOnTheScreen();
  });

  it('shows the current and the longest streak', async () => {
    await openHistory({ applications: buildJuneApplications(1, 2, 3, 13, 14) });

    expect(getLabels(/streak/)).toEqual(['Current streak, 2 days', 'Longest streak, 3 days']);
  });

  it('groups the applications by day, newest first, with a count for each day', async () => {
    await openHistory({
      applications: buildApplications('2027-06-13T08:00', '2027-06-14T09:00', '2027-06-13T12:00'),
    });

    const texts = screen.getAllByText(/^(Yesterday|Sun 13 June|[12] applications?|\d\d:00)$/);

    expect(texts.map(text => text.props.children)).toEqual([
      ...['Yesterday', '1 application', '09:00'],
      ...['Sun 13 June', '2 applications', '12:00', '08:00'],
    ]);
  });

  it('shows a log that was made on Today after the tab was first opened', async () => {
    await openHistory();
    await openTab('Today');

    await pressButton('Log sunscreen');
    await openTab('History');

    expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
  });

  it('renames "Today" to "Yesterday" at midnight', async () => {
    const { clock } = await openHistory({ applications: buildJuneApplications(15) });

    await simulateEvent(() => clock.setNow('2027-06-16T00:00'));

    expect(getHeading('Yesterday')).toBeOnTheScreen();
  });

  it('loads 30 more days when the end of the list is reached', async () => {
    await openHistory({ applications: buildJuneApplications(...range(-85, 15)) });
    const list = screen.UNSAFE_getByType(FlashList);
    const getLoadedDayCount = () => list.props.data.filter(item => item.kind === 'day').length;
    expect(getLoadedDayCount()).toBe(30);

    await simulateEvent(() => fireEvent(list, 'endReached'));

    expect(getLoadedDayCount()).toBe(60);
  });
});

describe('calendar', () => {
  async function openCalendar(firstWeekday = 1) {
    const services = createFakeServices();
    services.localeProvider.locale.firstWeekday = firstWeekday;
    await openHistory({ services, applications: buildJuneApplications(10, 14) });
  }

  /** Returns the buttons in the nearest ancestor of `element` that has several. */
  function getDaysInRow(element) {
    const days = within(element).getAllByRole('button');
    return days.length > 1 ? days : getDaysInRow(element.parent);
  }

  it.each([
    [1, 'MTWTFSS'],
    [0, 'SMTWTFS'],
  ])('with firstWeekday %i labels its columns %s', async (firstWeekday, expectedInitials) => {
    await openCalendar(firstWeekday);

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(text => text.props.children).join('')).toBe(expectedInitials);
  });

  it.each([
    [1, 'Monday 7 June, Nothing logged'],
    [0, 'Sunday 6 June, Nothing logged'],
  ])('with firstWeekday %i starts the row of 10 June at "%s"', async (firstWeekday, label) => {
    await openCalendar(firstWeekday);

    const [firstDay] = getDaysInRow(getButton('Thursday 10 June, 1 application'));

    expect(firstDay).toHaveAccessibleName(label);
  });

  it('shows the previous month', async () => {
    await openHistory({ applications: buildApplications('2027-05-31T09:00') });

    await pressButton('Previous month');

    expect(getHeading('May 2027')).toBeOnTheScreen();
    expect(getButton('Monday 31 May, 1 application')).toBeOnTheScreen();
  });

  it('disables the future days and months', async () => {
    await openCalendar();

    expect(getButton('Wednesday 16 June, Nothing logged')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  it('adds an application to a day without one', async () => {
    await openCalendar();

    await pressButton('Sunday 13 June, Nothing logged');
    await pressButton('Save');

    expect(getButton('Sunday 13 June, 1 application')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak, 2 days')).toBeOnTheScreen();
  });

  it('is omitted at large text, where the list and its actions remain', async () => {
    await openHistory({ fontScale: 3.1, applications: buildJuneApplications(14) });

    expect(screen.queryByText('June 2027')).toBeNull();
    expect(getApplicationRowLabels()).toEqual(['09:00, Quick log']);
    expect(getLabels(/^(Insights|Add earlier)/)).toEqual(['Insights', 'Add earlier application']);
  });
});

describe('day screen', () => {
  beforeEach(async () => {
    await openHistory({ applications: buildApplications('2027-06-10T14:00', '2027-06-11T08:00') });
    await pressButton('Thursday 10 June, 1 application');
  });

  it('lists only the applications of its day', () => {
    expect(getHeading('Thu 10 June')).toBeOnTheScreen();
    expect(getApplicationRowLabels()).toEqual(['14:00, Quick log']);
  });

  it('adds an application to its day', async () => {
    await pressButton('Add application');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['14:00, Quick log', '09:00, Quick log']);
  });

  it('shows the empty state after its last application is deleted', async () => {
    await pressButton('14:00, Quick log');
    await pressButton('Delete application');

    expect(screen.getByText('Nothing is logged on this day.')).toBeOnTheScreen();
  });
});
