import { type Coordinates, getDistanceMi } from '@/domain/geo';
import { MAX_ZIP_DISTANCE_MI, type ZipPlace, type ZipResolver } from '@/zip/ZipResolver';

function buildPlace(
  zip: string,
  city: string,
  state: string,
  lat: number,
  lon: number,
  timeZone: string,
): ZipPlace {
  return { zip, city, state, lat, lon, timeZone };
}

export const PLACES = {
  annapolis: buildPlace('21401', 'Annapolis', 'MD', 38.9898, -76.5501, 'America/New_York'),
  lothian: buildPlace('20711', 'Lothian', 'MD', 38.8029, -76.6628, 'America/New_York'),
  brookeville: buildPlace('20833', 'Brookeville', 'MD', 39.1871, -77.0603, 'America/New_York'),
  seattle: buildPlace('98101', 'Seattle', 'WA', 47.6114, -122.3305, 'America/Los_Angeles'),
  pointRoberts: buildPlace('98281', 'Point Roberts', 'WA', 48.9879, -123.0555, 'America/Los_Angeles'),
  boulder: buildPlace('80302', 'Boulder', 'CO', 40.0172, -105.2851, 'America/Denver'),
  fairbanks: buildPlace('99701', 'Fairbanks', 'AK', 64.8378, -147.7164, 'America/Anchorage'),
  utqiagvik: buildPlace('99723', 'Utqiagvik', 'AK', 71.2346, -156.8174, 'America/Anchorage'),
  hagatna: buildPlace('96910', 'Hagatna', 'GU', 13.4529, 144.7472, 'Pacific/Guam'),
  pagoPago: buildPlace('96799', 'Pago Pago', 'AS', -14.27, -170.7, 'Pacific/Pago_Pago'),
};

export class FakeZipResolver implements ZipResolver {
  constructor(private readonly places: ZipPlace[] = Object.values(PLACES)) {}

  findByZip(zip: string) {
    return this.places.find((place) => place.zip === zip) ?? null;
  }

  findNearestZip(coordinates: Coordinates) {
    const [nearest] = this.places
      .map((place) => ({ place, distanceMi: getDistanceMi(coordinates, place) }))
      .filter(({ distanceMi }) => distanceMi <= MAX_ZIP_DISTANCE_MI)
      .sort((first, second) => first.distanceMi - second.distanceMi);
    return nearest ?? null;
  }
}
