import type { Coordinates } from '../../domain/cities/city';
import type { Forecast } from '../../domain/uv/forecast';
import type { UvSnapshot } from '../../domain/uv/uvSnapshot';
import { forecastDaysSchema, uvSnapshotSchema } from '../../domain/uv/weatherSchemas';
import type { Services } from '../../services/Services';

const TIMEOUT_MS = 10_000;

function rejectAfterTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The weather request took over ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Rejects when the provider fails, times out or returns implausible data. */
export async function fetchUvSnapshot(
  { uvProvider }: Services,
  location: Coordinates & { key: string; timeZone: string },
): Promise<UvSnapshot> {
  const response = await rejectAfterTimeout(
    uvProvider.getUv(location.lat, location.lon, location.timeZone),
  );
  // The provider's own key contains the coordinates.
  return { ...uvSnapshotSchema.parse(response), locationKey: location.key };
}

/** Rejects when the provider fails, times out or returns implausible data. */
export async function fetchForecast(
  { clock, uvProvider }: Services,
  { lat, lon }: Coordinates,
): Promise<Forecast> {
  const response = await rejectAfterTimeout(uvProvider.getForecast(lat, lon));
  return { fetchedAt: clock.getNow().toISOString(), days: forecastDaysSchema.parse(response) };
}
