import { type AxiosAdapter, type AxiosError, create as createAxios, isAxiosError } from 'axios';
import attachRetry from 'axios-retry';

import { SECOND_MS } from '@/domain/time';

import { NwsError } from './NwsError';

export const NWS_ORIGIN = 'https://api.weather.gov';

const TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = SECOND_MS;
const MAX_BODY_LENGTH = 5_000_000;

export interface NwsTransportOptions {
  /** NWS requires one that names the app. `null` is for a browser, which may reject custom headers. */
  userAgent: string | null;
  origin?: string;
  adapter?: AxiosAdapter;
  timeoutMs?: number;
  retryDelayMs?: number;
}

/** Requests a path or a URL and resolves with its JSON, or rejects with an `NwsError`. */
export type RequestJson = (pathOrUrl: string) => Promise<unknown>;

function isRetryable({ response }: AxiosError): boolean {
  // NWS reports overload as 403.
  return !response || response.status === 403 || response.status === 429 || response.status >= 500;
}

function convertError(error: unknown, url: string): NwsError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new NwsError('offline', `No response from ${url}: ${String(error)}`);
  return new NwsError(
    'unavailable',
    `Status ${response.status} from ${url}: ${String(response.data).slice(0, 500)}`,
    response.status,
  );
}

function parseBody(text: string, url: string): unknown {
  // Checked here because the phone's XHR adapter ignores axios's `maxContentLength`.
  if (text.length > MAX_BODY_LENGTH) throw new NwsError('unreadable', `The body of ${url} is over 5 MB`);
  try {
    return JSON.parse(text);
  } catch {
    throw new NwsError('unreadable', `The body of ${url} is not JSON`);
  }
}

export function createNwsTransport(options: NwsTransportOptions): RequestJson {
  const {
    userAgent,
    origin = NWS_ORIGIN,
    adapter,
    timeoutMs = TIMEOUT_MS,
    retryDelayMs = RETRY_DELAY_MS,
  } = options;
  const http = createAxios({
    adapter,
    timeout: timeoutMs,
    responseType: 'text',
    // Without `no-cache`, the phone's HTTP cache could answer a refresh with old data, even offline.
    headers: {
      Accept: 'application/geo+json',
      ...(userAgent && { 'User-Agent': userAgent, 'Cache-Control': 'no-cache' }),
    },
  });
  attachRetry(http, {
    retries: 1,
    retryDelay: () => retryDelayMs,
    retryCondition: isRetryable,
    shouldResetTimeout: true,
  });

  return async (pathOrUrl) => {
    const url = pathOrUrl.startsWith('/') ? origin + pathOrUrl : pathOrUrl;
    if (!url.startsWith(`${origin}/`)) throw new NwsError('unreadable', `The URL ${url} is not on ${origin}`);
    const response = await http.get<string | undefined>(url).catch((error: unknown) => {
      throw convertError(error, url);
    });
    return parseBody(response.data ?? '', url);
  };
}
