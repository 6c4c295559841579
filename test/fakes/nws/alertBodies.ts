import { floorToHour, HOUR_MS, type Instant } from '@/domain/time';

import { formatWireTime } from './forecastBodies';

export const LAND_ZONE_ID = 'MDZ014';
export const MARINE_ZONE_ID = 'ANZ532';

interface AlertOptions {
  event: string;
  severity: string;
  id?: string;
  /** By default the alert runs for six hours from the start of the current one. */
  startsAt?: Instant;
  endsAt?: Instant | null;
  /** Such as `KLWX.SC.Y.0114`. */
  vtecKey?: string;
  referenceIds?: string[];
  isMarine?: boolean;
  /** Wire properties that replace the generated ones. */
  properties?: Record<string, unknown>;
}

/** One feature of an alerts response. */
export function buildAlertFeature(options: AlertOptions) {
  const {
    event,
    severity,
    startsAt = floorToHour(Date.now()),
    endsAt = startsAt + 6 * HOUR_MS,
    vtecKey,
    referenceIds = [],
    isMarine = false,
  } = options;
  const id = options.id ?? `urn:oid:sample.${event.toLowerCase().replaceAll(' ', '-')}`;
  return {
    id: `https://api.weather.gov/alerts/${id}`,
    type: 'Feature',
    geometry: null,
    properties: {
      id,
      areaDesc: isMarine ? 'Chesapeake Bay from Sandy Point to North Beach' : 'Anne Arundel',
      geocode: { UGC: [isMarine ? MARINE_ZONE_ID : LAND_ZONE_ID] },
      references: referenceIds.map((identifier) => ({ identifier })),
      effective: formatWireTime(Math.min(startsAt, Date.now())),
      onset: formatWireTime(startsAt),
      expires: formatWireTime(endsAt ?? startsAt + HOUR_MS),
      ends: endsAt === null ? null : formatWireTime(endsAt),
      status: 'Actual',
      messageType: referenceIds.length > 0 ? 'Update' : 'Alert',
      urgency: 'Expected',
      severity,
      event,
      headline: `${event} issued by NWS Baltimore MD/Washington DC`,
      description: `* WHAT...Sample text for a\n${event}.`,
      instruction: null,
      parameters: vtecKey ? { VTEC: [`/O.NEW.${vtecKey}.000000T0000Z-000000T0000Z/`] } : {},
      ...options.properties,
    },
  };
}
