import { computeFeelsLike, computeHeatIndexF } from '@/domain/feelsLike';
import { getDistanceMi } from '@/domain/geo';
import { getUtcOffsetMs } from '@/domain/localTime';
import { HOUR_MS } from '@/domain/time';
import { bundledZipResolver } from '@/zip/bundledZipResolver';

import { readTable } from './contractData';

function readNumberTable(relativePath: string) {
  return readTable(relativePath).map((row) => Object.values(row).map(Number));
}

describe('ZIP', () => {
  const rows = readTable('reference/zip-cases.tsv');

  describe.each(rows.filter((row) => row.expected_zone))('$zip', (row) => {
    const place = bundledZipResolver.findByZip(row.zip);

    it('has the expected state and time zone', () => {
      expect(place).toMatchObject({ state: row.expected_state, timeZone: row.expected_zone });
    });

    it('has the expected winter and summer offsets', () => {
      const offsetsMs = ['2027-01-15', '2027-07-15'].map((date) =>
        getUtcOffsetMs(Date.parse(date), place.timeZone),
      );

      expect(offsetsMs).toEqual(
        [row.offset_january, row.offset_july].map((text) => parseInt(text, 10) * HOUR_MS),
      );
    });

    it('is within a mile of the expected point', () => {
      expect(getDistanceMi(place, { lat: Number(row.lat), lon: Number(row.lon) })).toBeLessThan(1);
    });
  });

  it.each(rows.filter((row) => !row.expected_zone))('$zip is not found', ({ zip }) => {
    expect(bundledZipResolver.findByZip(zip)).toBeNull();
  });
});

it.each(readNumberTable('reference/heat-index.tsv'))(
  "the heat index at %i °F and %i percent is near the chart's %i",
  (tempF, humidity, chartF) => {
    // The chart omits the high-humidity adjustment.
    const toleranceF = humidity > 85 && tempF <= 87 ? 2.5 : 1.3;

    expect(Math.abs(computeHeatIndexF(tempF, humidity) - chartF)).toBeLessThanOrEqual(toleranceF);
  },
);

it.each(readNumberTable('reference/wind-chill.tsv'))(
  "the wind chill at %i °F and %i mph is the chart's %i",
  (tempF, windMph, chartF) => {
    // Adding 0 turns a chart value of -0 into 0, which `toEqual` tells apart.
    expect(computeFeelsLike(tempF, null, windMph)).toEqual({
      feelsLikeF: chartF + 0,
      feelsKind: 'windChill',
    });
  },
);
