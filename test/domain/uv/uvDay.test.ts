import { addHours } from 'date-fns/addHours';
import { findPeakHour, getPeaksByDay, getUvDay } from '../../../src/domain/uv/uvDay';

/** Returns consecutive hours with `uvValues`, from the local time `start`. */
function buildHours(start: string, uvValues: number[]) {
  return uvValues.map((uv, index) => ({ time: addHours(start, index).toISOString(), uv }));
}

/** Returns a snapshot that was fetched at 08:10, with hours from 08:00. */
function buildSnapshot(uvValues: number[], fields = {}) {
  const fetchedAt = '2027-06-15T08:10:00+01:00';
  return {
    locationKey: 'current',
    source: 'test',
    fetchedAt,
    providerUpdatedAt: fetchedAt,
    currentUv: 1.3,
    peakUv: 0,
    peakTime: fetchedAt,
    hourly: buildHours('2027-06-15T08:00', uvValues),
    ...fields,
  };
}

function getLondonDay(snapshot, now = '2027-06-15T08:30') {
  return getUvDay(snapshot, new Date(now), 'Europe/London');
}

describe('findPeakHour', () => {
  it('returns the middle one of several hours that share the peak', () => {
    const hours = buildHours('2027-06-15T11:00', [6, 8, 8, 8, 7, 5, 3]);

    expect(findPeakHour(hours)).toEqual({ time: '2027-06-15T12:00:00.000Z', uv: 8 });
  });

  it('returns undefined for no hours', () => {
    expect(findPeakHour([])).toBeUndefined();
  });
});

describe('getUvDay', () => {
  it('uses currentUv during the hour of the fetch', () => {
    expect(getLondonDay(buildSnapshot([1, 2]), '2027-06-15T08:59')?.currentUv).toBe(1.3);
  });

  it('uses the hourly value 8 at 13:00 for a snapshot from 08:00 with UV 1', () => {
    expect(getLondonDay(buildSnapshot([1, 2, 4, 6, 7, 8]), '2027-06-15T13:00')?.currentUv).toBe(8);
  });

  it('advises protection from the first hour with UV 3 to the end of the last', () => {
    expect(getLondonDay(buildSnapshot([2.4, 2.5, 1, 3, 2]))?.protectionRange).toEqual({
      start: new Date('2027-06-15T09:00'),
      end: new Date('2027-06-15T12:00'),
    });
  });

  it('advises no protection when UV stays below 3', () => {
    expect(getLondonDay(buildSnapshot([1, 2.4]))?.protectionRange).toBeNull();
  });

  it("uses the snapshot's peak when its hours do not include it", () => {
    const snapshot = buildSnapshot([2.1], { peakUv: 7.8, peakTime: '2027-06-15T12:00:00Z' });

    expect(getLondonDay(snapshot)?.peak).toEqual({ time: '2027-06-15T12:00:00Z', uv: 7.8 });
  });

  it('returns null when the snapshot has no hours for the day', () => {
    expect(getLondonDay(buildSnapshot([1, 2]), '2027-06-16T08:30')).toBeNull();
  });
});

describe('getPeaksByDay', () => {
  it('omits a day that the snapshot covers only in part', () => {
    const partialDay = Array(16).fill(9);
    const completeDay = Array(24).fill(4);

    const peaksByDay = getPeaksByDay(buildSnapshot([...partialDay, ...completeDay]));

    expect([...peaksByDay.values()]).toEqual([{ time: '2027-06-16T11:00:00.000Z', uv: 4 }]);
  });
});
