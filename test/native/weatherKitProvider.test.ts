import { addHours } from 'date-fns/addHours';
import { createWeatherKitProvider } from '../../src/native/weatherKitProvider';
import { FakeClock } from '../fakes/FakeClock';

/** The clock is at 10:20 UTC. The module returns consecutive hours with `uvValues` from 09:00 UTC. */
function createProvider(uvValues = [3, 5, 7]) {
  const weatherModule = {
    getHourlyWeather: jest.fn().mockResolvedValue({
      updatedTimestamp: Date.parse('2027-06-15T10:15Z'),
      legalPageUrl: 'https://example.com/legal',
      hours: uvValues.map((uvIndex, index) => ({
        timestamp: addHours('2027-06-15T09:00Z', index).getTime(),
        uvIndex,
      })),
    }),
    getDailyWeather: jest.fn(),
  };
  const clock = new FakeClock(new Date('2027-06-15T10:20Z'));
  return { weatherModule, provider: createWeatherKitProvider(weatherModule, clock) };
}

describe('getUv', () => {
  it("requests 7 days from the start of the day in the location's time zone", async () => {
    const { provider, weatherModule } = createProvider();

    await provider.getUv(-33.87, 151.21, 'Australia/Sydney');

    expect(weatherModule.getHourlyWeather).toHaveBeenCalledWith(
      -33.87,
      151.21,
      Date.parse('2027-06-15T00:00+10:00'),
      Date.parse('2027-06-22T00:00+10:00'),
    );
  });

  it('converts the hours and derives the current value', async () => {
    const { provider } = createProvider([3, 5]);

    expect(await provider.getUv(0, 0, 'UTC')).toMatchObject({
      fetchedAt: '2027-06-15T10:20:00.000Z',
      providerUpdatedAt: '2027-06-15T10:15:00.000Z',
      currentUv: 5,
      hourly: [
        { time: '2027-06-15T09:00:00.000Z', uv: 3 },
        { time: '2027-06-15T10:00:00.000Z', uv: 5 },
      ],
    });
  });

  it("derives the peak from the middle of today's highest hours", async () => {
    const today = [3, 5, 7, 7, 7, 5, 3, 2, 1, 0, 0, 0, 0, 0, 0];
    const { provider } = createProvider([...today, 11]);

    expect(await provider.getUv(0, 0, 'UTC')).toMatchObject({
      peakUv: 7,
      peakTime: '2027-06-15T12:00:00.000Z',
    });
  });

  it('adds the Apple Weather mark and the legal link', async () => {
    const { provider } = createProvider();

    expect(await provider.getUv(0, 0, 'UTC')).toMatchObject({
      source: 'Apple Weather',
      attribution: { mark: '\uF8FF Weather', legalUrl: 'https://example.com/legal' },
    });
  });

  it.each([
    ['is empty', []],
    ['ends before the current hour', [3]],
  ])('rejects a response that %s', async (_name, uvValues) => {
    const { provider } = createProvider(uvValues);

    await expect(provider.getUv(0, 0, 'UTC')).rejects.toThrow(/contains 2027-06-15T10:20/);
  });

  it("rejects with the native module's error", async () => {
    const { provider, weatherModule } = createProvider();
    weatherModule.getHourlyWeather.mockRejectedValue(new Error('Authorization failed'));

    await expect(provider.getUv(0, 0, 'UTC')).rejects.toThrow('Authorization failed');
  });
});

describe('getForecast', () => {
  it.each([
    ['mostlyClear', 'clear'],
    ['partlyCloudy', 'partlyCloudy'],
    ['freezingDrizzle', 'rain'],
    ['wintryMix', 'snow'],
    ['scatteredThunderstorms', 'storm'],
    ['unlistedCondition', 'unknown'],
  ])('converts a day with the condition %s to %s', async (rawCondition, condition) => {
    const { provider, weatherModule } = createProvider();
    const temperatures = { highCelsius: 21.5, lowCelsius: -2 };
    const timestamp = Date.parse('2027-06-15T00:00Z');
    weatherModule.getDailyWeather.mockResolvedValue([
      { timestamp, condition: rawCondition, uvIndex: 6, ...temperatures },
    ]);

    const days = await provider.getForecast(51.51, -0.13);

    expect(weatherModule.getDailyWeather).toHaveBeenCalledWith(51.51, -0.13);
    expect(days).toEqual([{ time: '2027-06-15T00:00:00.000Z', condition, uv: 6, ...temperatures }]);
  });
});
