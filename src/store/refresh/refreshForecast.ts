import { loadGridCell } from '@/api/loadGridCell';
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
import { requireUpcomingHours } from './requireUpcomingHours';
import { trackRequest, updateCache } from './trackRequest';

// NWS remaps cells without notice.
const CELL_MAX_AGE_MS = DAY_MS;
// How long a loaded grid waits for its conditions text.
const HOURLY_TEXT_TIMEOUT_MS = 1.5 * SECOND_MS;

async function loadCell(context: StoreContext, location: SavedLocation): Promise<GridCell> {
  const cell = await loadGridCell(context.services.nwsClient, location, Date.now());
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
  const gridRequest = nwsClient.fetchGrid(cell.gridUrl).then(requireUpcomingHours);
  const hourlyRequest = cell.hourlyUrl
    ? nwsClient.fetchHourly(cell.hourlyUrl).catch(() => null)
    : Promise.resolve(null);

  const grid = await gridRequest.catch(async (error: unknown) => {
    const hourly = hasCachedGridHours(context, location) ? null : await hourlyRequest;
    if (hourly) storeForecast(context, location, cell, hourly, 'hourly');
    throw error;
  });
  const hourly = await withTimeout(hourlyRequest, HOURLY_TEXT_TIMEOUT_MS);
  const hours = applyConditionsText(grid.hours, hourly?.hours ?? []);
  storeForecast(context, location, cell, { ...grid, hours }, 'grid');
}

function isWrongCellSuspected(error: unknown): boolean {
  return hasStatus(error, 404) || (error instanceof NwsError && error.kind === 'unreadable');
}

async function loadForecast(context: StoreContext, location: SavedLocation): Promise<void> {
  const { cell } = selectCache(context.getState(), location);
  if (!cell) return loadCellForecast(context, location, await loadCell(context, location));

  const reloadCell = (): Promise<GridCell> => loadCell(context, location).catch(() => cell);
  // An old cell is reloaded alongside the forecast, so that a refresh stays one round trip.
  let cellReload = isOlderThan(cell.fetchedAt, CELL_MAX_AGE_MS, Date.now()) ? reloadCell() : null;
  const forecastLoad = loadCellForecast(context, location, cell);
  await forecastLoad.catch((error: unknown) => {
    if (isWrongCellSuspected(error)) cellReload ??= reloadCell();
  });

  const currentCell = (await cellReload) ?? cell;
  return currentCell.gridUrl === cell.gridUrl
    ? forecastLoad
    : loadCellForecast(context, location, currentCell);
}

export function refreshForecast(context: StoreContext, location: SavedLocation): Promise<void> {
  return trackRequest(context, location, 'forecast', () => loadForecast(context, location));
}
