import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { colorsByScheme } from '../../src/theme';
import {
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../harness/app';
import { getButton, getHeading } from './queries';

async function openSettings() {
  const { services } = await launchApp({ now: '2027-06-15T10:00' });
  await openTab('Settings');
  return services;
}

describe('quick log defaults', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('Quick log defaults, Time only');
    await pressControl('radio', 'SPF 50');
    await pressControl('checkbox', 'Face');
    await pressButton('Back');
  });

  it('are summarized in their row', () => {
    expect(getButton('Quick log defaults, SPF 50 · Face')).toBeOnTheScreen();
  });

  it('apply to the next quick log', async () => {
    await openTab('Today');

    await pressButton('Log sunscreen');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 50 · Face']);
  });
});

describe('appearance', () => {
  it('follows the system by default', async () => {
    await openSettings();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('System');
  });

  it.each([
    ['Dark', 'dark'],
    ['Light', 'light'],
  ])('applies %s to the app and to the system controls', async (label, scheme) => {
    const { systemUi } = await openSettings();

    await pressControl('radio', label);

    expect(getHeading('Settings')).toHaveStyle({ color: colorsByScheme[scheme].foreground });
    expect(systemUi.appearance).toBe(scheme);
  });

  it('persists over a restart', async () => {
    const services = await openSettings();
    await pressControl('radio', 'Dark');

    await restartApp(services);

    expect(getHeading('Today')).toHaveStyle({ color: colorsByScheme.dark.foreground });
  });
});

describe('information pages', () => {
  it('shows the version and the privacy statement in About', async () => {
    await openSettings();

    await pressButton(/^About Daycoat/);

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText(/no account, no advertising, no analytics/)).toBeOnTheScreen();
  });

  it('opens the text of a licence', async () => {
    await openSettings();
    await pressButton(/^About Daycoat/);

    await pressButton(/^Licences/);
    await pressButton('GeoNames, CC BY 4.0');

    expect(screen.getByText(/^City data from GeoNames/)).toBeOnTheScreen();
  });

  it('explains each way to log outside the app', async () => {
    await openSettings();

    await pressButton(/^Widgets, watch and Siri/);

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual(
      expect.arrayContaining([
        'Home Screen widget',
        'Lock Screen and Control Center',
        'Apple Watch',
        'Siri and Shortcuts',
      ]),
    );
  });
});
