import { screen } from '@testing-library/react-native';
import { launchApp, openTab, simulateEvent } from '../harness/app';
import { buildJuneApplications } from './applications';

// React gives an element a new props object each time that its parent renders.

describe.each([
  ['a timeline row', 'Today', '09:00'],
  ['a History row', 'History', '09:00'],
  ['a calendar day', 'History', '14'],
] as const)('%s', (_name, tab, text) => {
  async function launchOnTab() {
    const applications = buildJuneApplications(15);
    const app = await launchApp({ now: '2027-06-15T10:00', applications });
    await openTab(tab);
    return app;
  }

  it('does not re-render on a countdown tick', async () => {
    const { services } = await launchOnTab();
    const initialProps = screen.getByText(text).props;

    await simulateEvent(() => services.clock.advanceMinutes(1));

    expect(screen.getByText('59m', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText(text).props).toBe(initialProps);
  });

  it('re-renders when the date format changes', async () => {
    const { services } = await launchOnTab();
    const initialProps = screen.getByText(text).props;
    services.localeProvider.locale.isMonthFirst = true;

    await simulateEvent(() => services.lifecycle.enterForeground());

    expect(screen.getByText(text).props).not.toBe(initialProps);
  });
});
