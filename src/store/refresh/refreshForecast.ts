import { hasStatus, NwsError } from '@/api/NwsError';
import type { ParsedGrid } from '@/api/parseGridpoint';
import { applyConditionsText } from '@/api/parseHourly';
import { buildForecastDays, type ForecastCache, type HourForecast, isOlderGrid } from '@/domain/forecast';
import type { GridCell } from '@/domain/gridCell';
import type { SavedLocation } from '@/domain/location';
import { DAY_MS, isOlderThan, SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import { selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { trackRequest, updateCache } from './trackRequest';

// NWS remaps cells without notice.
const CELL_MAX_AGE_MS = DAY_MS;
// How long a loaded grid waits for its conditions text.
const HOURLY_TEXT_TIMEOUT_MS = 1.5 * SECOND_MS;

async function loadCell(context: StoreContext, location: SavedLocation): Promise<GridCell> {
  const point = await context.services.nwsClient.fetchPoint(location);
  // Far offshore, the point is known but has no forecast URLs.
  if (!point?.gridUrl)
    throw new NwsError('outsideCoverage', `NWS has no forecast for ${location.lat},${location.lon}`);
  const { gridUrl, hourlyUrl, stationsUrl, isMarine, zoneId } = point;
  const cell = {
    fetchedAt: Date.now(),
    gridUrl,
    hourlyUrl,
    stationsUrl,
    marineZoneId: isMarine ? zoneId : null,
  };
  updateCache(context, location, { cell });
  return cell;
}

function storeForecast(
  context: StoreContext,
  location: SavedLocation,
  { gridUrl }: GridCell,
  { updateTime, hours }: ParsedGrid<HourForecast>,
  source: ForecastCache['source'],
): void {
  const cached = selectCache(context.getState(), location).forecast;
  const version = { fetchedAt: Date.now(), updateTime, gridUrl };
  if (cached?.source === 'grid' && isOlderGrid(version, cached)) return;
  const days = buildForecastDays(hours, cached?.days ?? [], location, version.fetchedAt);
  updateCache(context, location, { forecast: { ...version, source, days } });
}

function hasCachedGridHours(context: StoreContext, location: SavedLocation): boolean {
  const state = context.getState();
  return (
    selectCache(state, location).forecast?.source === 'grid' &&
    selectRatedForecast(state, location).hasForecast
  );
}

async function loadCellForecast(
  context: StoreContext,
  location: SavedLocation,
  cell: GridCell,
): Promise<void> {
  const { nwsClient } = context.services;
  const gridRequest = nwsClient.fetchGrid(cell.gridUrl);
  const hourlyRequest = cell.hourlyUrl
    ? nwsClient.fetchHourly(cell.hourlyUrl).catch(() => null)
    : Promise.resolve(null);

  const grid = await gridRequest.catch(async (error: unknown) => {
    const hourly = hasCachedGridHours(context, location) ? null : await hourlyRequest;
    if (hourly) storeForecast(context, location, cell, hourly, 'hourly');
    throw error;
  });
  const hourly = await withTimeout(hourlyRequest, HOURLY_TEXT_TIMEOUT_MS);
  storeForecast(
    context,
    location,
    cell,
    { ...grid, hours: applyConditionsText(grid.hours, hourly?.hours ?? []) },
    'grid',
  );
}

async function loadForecast(context: StoreContext, location: SavedLocation): Promise<void> {
  const { cell } = selectCache(context.getState(), location);
  if (!cell) return loadCellForecast(context, location, await loadCell(context, location));

  // An old cell is confirmed alongside the forecast, so that a refresh stays one round trip.
  const confirmation = isOlderThan(cell.fetchedAt, CELL_MAX_AGE_MS, Date.now())
    ? loadCell(context, location).catch(() => null)
    : null;
  try {
    await loadCellForecast(context, location, cell);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    return loadCellForecast(context, location, (await confirmation) ?? (await loadCell(context, location)));
  }
  const confirmedCell = await confirmation;
  if (confirmedCell && confirmedCell.gridUrl !== cell.gridUrl)
    await loadCellForecast(context, location, confirmedCell);
}

export function refreshForecast(context: StoreContext, location: SavedLocation): Promise<void> {
  return trackRequest(context, location, 'forecast', () => loadForecast(context, location));
}
