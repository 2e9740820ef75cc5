import cityList from '../../../assets/cities.json';
import { getCity } from '../../../src/domain/cities/cityList';
import { searchCities } from '../../../src/domain/cities/searchCities';

describe('searchCities', () => {
  it.each([
    ['tromso', 'Tromsø'],
    ['saint etienne', 'Saint-Étienne'],
    [' SAO PAULO ', 'São Paulo'],
    ['cologne', 'Köln'],
    ['Köln', 'Köln'],
    ['st etienne', 'Saint-Étienne'],
    ['lodz', 'Łódź'],
    ["xi'an", 'Xi’an'],
    ['sydn', 'Sydney'],
    ['janeiro', 'Rio de Janeiro'],
    ['Paris, France', 'Paris'],
    ['London UK', 'London'],
  ])('matches "%s" to %s first', (query, expectedName) => {
    expect(searchCities(cityList, query)[0]?.name).toBe(expectedName);
  });

  it('lists cities of the same name largest first, with region and country', () => {
    const cities = searchCities(cityList, 'london').filter(city => city.name === 'London');

    expect(cities).toMatchObject([
      { region: 'England', country: 'United Kingdom', timeZone: 'Europe/London' },
      { region: 'Ontario', country: 'Canada', timeZone: 'America/Toronto' },
    ]);
  });

  it('includes a small exact match that many larger cities start with', () => {
    expect(searchCities(cityList, 'san').map(city => city.name)).toContain('San');
  });

  it('limits the results of a single letter', () => {
    expect(searchCities(cityList, 's')).toHaveLength(25);
  });

  it.each(['', '   ', 'qqqzzz', '|#', '.*', ', France'])('returns nothing for "%s"', query => {
    expect(searchCities(cityList, query)).toEqual([]);
  });
});

describe('bundled city list', () => {
  const cities = cityList.rows.map((_row, rowIndex) => getCity(cityList, rowIndex));

  it('has over 20,000 cities', () => {
    expect(cities.length).toBeGreaterThan(20_000);
  });

  it('has a name, a country and valid coordinates for each city', () => {
    const invalidCities = cities.filter(
      ({ name, country, lat, lon }) =>
        !(name && country && Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    );

    expect(invalidCities).toEqual([]);
  });

  it('has only time zones that Intl accepts', () => {
    for (const timeZone of new Set(cities.map(city => city.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });
});
