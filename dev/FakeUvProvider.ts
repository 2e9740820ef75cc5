import type { ForecastDay } from '../src/domain/uv/forecast';
import type { UvSnapshot } from '../src/domain/uv/uvSnapshot';
import type { Clock } from '../src/services/Clock';
import type { UvProvider } from '../src/services/UvProvider';
import { buildSampleForecast, buildSampleUv } from './sampleWeather';

export const FAKE_UV_MODES = ['fixed', 'week', 'polarNight', 'timeout', 'fail', 'empty'] as const;
export type FakeUvMode = (typeof FAKE_UV_MODES)[number];

const FIXED_SNAPSHOT = {
  locationKey: '51.51,-0.13',
  currentUv: 6.2,
  peakUv: 7.8,
  peakTime: '2025-06-01T13:00:00+01:00',
  hourly: [{ time: '2025-06-01T09:00:00+01:00', uv: 2.1 }],
  source: 'test fake',
};

export class FakeUvProvider implements UvProvider {
  mode: FakeUvMode = 'fixed';
  readonly uvRequests: { lat: number; lon: number }[] = [];
  forecastRequestCount = 0;
  /** The zone of the latest UV request, which precedes each forecast request. */
  private timeZone = 'UTC';

  constructor(
    private readonly clock: Clock,
    private readonly network: { isOnline: boolean },
  ) {}

  async getUv(lat: number, lon: number, timeZone: string): Promise<UvSnapshot> {
    this.uvRequests.push({ lat, lon });
    this.timeZone = timeZone;
    await this.simulateFailure();
    const now = this.clock.getNow();
    const times = { fetchedAt: now.toISOString(), providerUpdatedAt: now.toISOString() };
    if (this.mode === 'week' || this.mode === 'polarNight') {
      const sampleUv = buildSampleUv(now, timeZone, this.mode === 'polarNight');
      return { ...times, ...sampleUv, locationKey: `${lat},${lon}` };
    }
    return { ...times, ...FIXED_SNAPSHOT, ...(this.mode === 'empty' && { hourly: [] }) };
  }

  async getForecast(): Promise<ForecastDay[]> {
    this.forecastRequestCount += 1;
    await this.simulateFailure();
    return this.mode === 'empty'
      ? []
      : buildSampleForecast(this.clock.getNow(), this.timeZone, this.mode === 'polarNight');
  }

  private async simulateFailure(): Promise<void> {
    if (this.mode === 'fail' || !this.network.isOnline) {
      throw new Error(
        `FakeUvProvider failed: mode ${this.mode}, isOnline ${this.network.isOnline}`,
      );
    }
    if (this.mode === 'timeout') {
      await new Promise(() => {});
    }
  }
}
