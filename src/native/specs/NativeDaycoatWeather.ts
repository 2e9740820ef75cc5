import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Timestamps are milliseconds since the Unix epoch.

export type NativeWeatherHour = {
  timestamp: number;
  uvIndex: number;
};

export type NativeHourlyWeather = {
  updatedTimestamp: number;
  legalPageUrl: string;
  hours: NativeWeatherHour[];
};

export type NativeWeatherDay = {
  /** The start of the day at the requested location. */
  timestamp: number;
  /** The raw value of WeatherKit's `WeatherCondition`, such as "partlyCloudy". */
  condition: string;
  highCelsius: number;
  lowCelsius: number;
  uvIndex: number;
};

export interface Spec extends TurboModule {
  getHourlyWeather(
    latitude: number,
    longitude: number,
    startTimestamp: number,
    endTimestamp: number,
  ): Promise<NativeHourlyWeather>;
  getDailyWeather(latitude: number, longitude: number): Promise<NativeWeatherDay[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaycoatWeather');
