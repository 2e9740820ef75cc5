import { getChartRange, interpolateUv } from '../../../src/domain/uv/dayChart';

describe('getChartRange', () => {
  const DAY_RANGE = { start: new Date('2027-06-15T00:00Z'), end: new Date('2027-06-16T00:00Z') };

  it('spans 05:00 to 20:00 by default', () => {
    expect(getChartRange(DAY_RANGE, [])).toEqual({
      start: new Date('2027-06-15T05:00Z'),
      end: new Date('2027-06-15T20:00Z'),
    });
  });

  it('extends to the whole hour after a later date', () => {
    const { end } = getChartRange(DAY_RANGE, [new Date('2027-06-15T21:20Z')]);

    expect(end).toEqual(new Date('2027-06-15T22:00Z'));
  });

  it('never exceeds the day', () => {
    expect(getChartRange(DAY_RANGE, [DAY_RANGE.start, DAY_RANGE.end])).toEqual(DAY_RANGE);
  });
});

describe('interpolateUv', () => {
  const UV_HOURS = [
    { time: '2027-06-15T10:00:00Z', uv: 4 },
    { time: '2027-06-15T11:00:00Z', uv: 6 },
  ];

  it.each([
    ['09:59', null],
    ['10:15', 4.5],
    ['11:30', 6],
    ['12:00', null],
  ])('maps %s to %s', (time, expectedUv) => {
    expect(interpolateUv(UV_HOURS, new Date(`2027-06-15T${time}Z`))).toBe(expectedUv);
  });
});
