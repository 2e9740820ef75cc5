import type { City } from '../../../src/domain/cities/city';

export const LONDON: City = {
  name: 'London',
  region: 'England',
  country: 'United Kingdom',
  timeZone: 'Europe/London',
  lat: 51.51,
  lon: -0.13,
};

export const SYDNEY: City = {
  name: 'Sydney',
  region: 'New South Wales',
  country: 'Australia',
  timeZone: 'Australia/Sydney',
  lat: -33.87,
  lon: 151.21,
};
