import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  simulateEvent,
} from '../harness/app';
import { LONDON, SYDNEY } from '../store/weather/cities';
import { launchWithUv } from './launchWithUv';
import { getButton, getHeading, getLabels } from './queries';

async function openUvTab(options?: Parameters<typeof launchWithUv>[0]) {
  const { services } = await launchWithUv({ now: '2027-06-15T10:00', ...options });
  await openTab('UV & Weather');
  return services;
}

describe('chart readout', () => {
  const getChart = () => screen.getByRole('adjustable', { name: /^Day chart/ });

  /** At this width 05:00 is at x = 8, and each hour is 20 points wide. */
  async function dragOnChart(x: number) {
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 336 } } });
    const gesture = createGestureController(screen.UNSAFE_getByType(GestureDetector).props.gesture);
    await simulateEvent(() => {
      gesture.begin({ x: 8 });
      gesture.activate({ x: 20 });
      gesture.update({ x });
    });
    return gesture;
  }

  function performChartAction(actionName: 'increment' | 'decrement') {
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  it('shows the hour nearest to the finger', async () => {
    await openUvTab();

    await dragOnChart(172);

    expect(getHeading('UV at 13:00')).toBeOnTheScreen();
    expect(getLabels(/^UV \d/)).toEqual(['UV 8, Very high']);
  });

  it('returns to the current value when the finger lifts', async () => {
    await openUvTab();
    const gesture = await dragOnChart(172);

    await simulateEvent(() => gesture.end());

    expect(getHeading('UV now')).toBeOnTheScreen();
    expect(getLabels(/^UV \d/)).toEqual(['UV 4, Moderate']);
  });

  it('shows the single hour of the fixed snapshot wherever the finger is', async () => {
    await openUvTab({ mode: 'fixed', now: '2025-06-01T11:00' });

    await dragOnChart(300);

    expect(getHeading('UV at 09:00')).toBeOnTheScreen();
  });

  it.each([
    ['increment', '11:00, UV 6, High'],
    ['decrement', '09:00, UV 3, Moderate'],
  ] as const)('selects the adjacent hour with the %s action', async (actionName, text) => {
    await openUvTab();

    performChartAction(actionName);

    expect(getChart()).toHaveAccessibilityValue({ text });
  });

  it('stays on the first hour with the decrement action', async () => {
    await openUvTab({ now: '2027-06-15T05:00' });

    performChartAction('decrement');

    expect(getChart()).toHaveAccessibilityValue({ text: '05:00, UV 0, Low' });
  });
});

describe('hourly list', () => {
  it("lists the chart's hours in the city's time", async () => {
    await openUvTab({ city: SYDNEY });

    await pressButton('Show hourly UV');

    const hours = getLabels(/^(\d\d:00|Now), UV/);
    expect(hours).toHaveLength(16);
    expect(hours.slice(7, 9)).toEqual(['12:00, UV 7, High', '13:00, UV 8, Very high']);
  });

  it('lists the single hour of the fixed snapshot', async () => {
    await openUvTab({ mode: 'fixed', now: '2025-06-01T11:00' });

    await pressButton('Show hourly UV');

    expect(getLabels(/^\d\d:00, UV/)).toEqual(['09:00, UV 2, Low']);
  });
});

describe('advice', () => {
  it('shows the hours in which protection is advised', async () => {
    await openUvTab();

    expect(screen.getByText('09:00 to 18:00')).toBeOnTheScreen();
  });

  it.each([
    ['07:00', /^UV is low/],
    ['10:00', /^Seek shade around midday/],
    ['13:00', /^Avoid the midday sun/],
    ['23:00', /^There is no UV right now/],
  ])('matches the level at %s', async (time, advice) => {
    await openUvTab({ now: `2027-06-15T${time}` });

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  it('shows no peak and no protection hours in the polar night', async () => {
    await openUvTab({ mode: 'polarNight' });

    expect(screen.queryByText('Peak')).toBeNull();
    expect(screen.queryByText(/^Sun protection advised/)).toBeNull();
  });
});

describe('forecast', () => {
  const getForecastLabels = () => getLabels(/, high -?\d+°/);

  it('is off and not fetched by default', async () => {
    const { uvProvider } = await openUvTab();

    expect(screen.getByRole('switch', { name: /^7-day forecast/ })).not.toBeChecked();
    expect(uvProvider.forecastRequestCount).toBe(0);
  });

  it.each([
    ['celsius', 'Wednesday, Partly cloudy, high 22°, low 13°, UV 6, High'],
    ['fahrenheit', 'Wednesday, Partly cloudy, high 72°, low 55°, UV 6, High'],
  ] as const)('lists 7 days in %s', async (temperatureUnit, expectedLabel) => {
    const { lifecycle, localeProvider } = await openUvTab();
    localeProvider.locale.temperatureUnit = temperatureUnit;
    await simulateEvent(() => lifecycle.enterForeground());

    await pressControl('switch', /^7-day forecast/);

    expect(getForecastLabels()).toHaveLength(7);
    expect(getForecastLabels()[1]).toBe(expectedLabel);
  });

  it('adds a card to Today', async () => {
    await openUvTab();

    await pressControl('switch', /^7-day forecast/);
    await openTab('Today');

    expect(getForecastLabels()[0]).toBe('Today, Clear, high 24°, low 14°, UV 8, Very high');
  });

  it('says that it is unavailable, and keeps the UV, when only its request fails', async () => {
    const { uvProvider } = await openUvTab();
    jest.spyOn(uvProvider, 'getForecast').mockRejectedValue(new Error('getForecast failed'));

    await pressControl('switch', /^7-day forecast/);

    expect(screen.getByText(/^The forecast is unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Sample data · updated 10:00')).toBeOnTheScreen();
  });

  it('asks for a location when none is chosen', async () => {
    await launchApp();
    await openTab('UV & Weather');

    await pressControl('switch', /^7-day forecast/);

    expect(screen.getByText('Choose a location to see the forecast.')).toBeOnTheScreen();
  });
});

describe('saved cities', () => {
  const getSelectedLocation = () => screen.getByRole('radio', { checked: true });

  async function launchInLondonAndAddSydney() {
    const services = await openUvTab({ city: LONDON });
    await pressButton('Add or remove cities');
    await enterText('Search for a city', 'sydney');
    await pressButton('Sydney, New South Wales, Australia');
    return services;
  }

  it('keeps an added city selected after a restart', async () => {
    await restartApp(await launchInLondonAndAddSydney());

    await pressButton('Sydney');

    expect(getSelectedLocation()).toHaveAccessibleName('Sydney');
  });

  it('shows the UV of the city that the user selects', async () => {
    await launchInLondonAndAddSydney();
    expect(getLabels(/^UV \d/)).toEqual(['UV 1, Low']);

    await pressControl('radio', 'London');

    expect(getLabels(/^UV \d/)).toEqual(['UV 4, Moderate']);
  });

  it('selects the remaining city after the selected one is removed', async () => {
    await launchInLondonAndAddSydney();

    await pressButton('Add or remove cities');
    await pressButton('Remove Sydney');
    await pressButton('Close');

    expect(getSelectedLocation()).toHaveAccessibleName('London');
    expect(screen.queryByText('Sydney')).toBeNull();
  });

  it('offers the choice of location again after the last city is removed', async () => {
    await openUvTab({ city: LONDON });

    await pressButton('Add or remove cities');
    await pressButton('Remove London');
    await pressButton('Close');

    expect(getButton('Use my location')).toBeOnTheScreen();
  });

  it('shows and announces a search without a match', async () => {
    const { services } = await launchApp();
    await pressButton('Choose a city');

    await enterText('Search for a city', 'qqqzzz');

    expect(getHeading('No city found')).toBeOnTheScreen();
    expect(services.accessibility.announcements).toEqual(['No city found']);
  });
});
