export type Endpoint =
  'points' | 'grid' | 'marineGrid' | 'hourly' | 'stations' | 'observations' | 'landAlerts' | 'marineAlerts';

export interface HttpResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
  delayMs?: number;
}

/** `timeout` never answers, and `dropped` closes the connection. */
export type NwsResponse = HttpResponse | 'timeout' | 'dropped';

/** The one interface of every fake NWS; the axios adapter and the HTTP server are its transports. */
export type NwsHandler = (url: URL) => NwsResponse;

/** The office whose cells the generated fake puts on the water. */
export const MARINE_OFFICE = 'MAR';

export function findEndpoint({ pathname, searchParams }: URL): Endpoint | null {
  if (pathname.startsWith('/points/')) return 'points';
  if (pathname === '/alerts/active') return searchParams.has('zone') ? 'marineAlerts' : 'landAlerts';
  if (pathname.endsWith('/observations')) return 'observations';
  if (!pathname.startsWith('/gridpoints/')) return null;
  if (pathname.endsWith('/forecast/hourly')) return 'hourly';
  if (pathname.endsWith('/stations')) return 'stations';
  return pathname.includes(`/${MARINE_OFFICE}/`) ? 'marineGrid' : 'grid';
}

export function buildJsonResponse(body: unknown, status = 200): HttpResponse {
  return { status, body: JSON.stringify(body) };
}

export function buildProblemResponse(
  status: number,
  type = 'UnexpectedProblem',
  detail = 'Simulated problem',
): HttpResponse {
  return buildJsonResponse({ type: `https://api.weather.gov/problems/${type}`, status, detail }, status);
}
