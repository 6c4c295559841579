import type { FailureKind } from '@/store/state';

import {
  buildJsonResponse,
  buildProblemResponse,
  type HttpResponse,
  type NwsResponse,
} from '../fakes/nws/protocol';

interface Fault {
  fault: string;
  kind: FailureKind;
  /** Receives the response that the endpoint would have given. */
  getResponse(response: HttpResponse): NwsResponse;
}

function buildStatusFault(status: number): Fault {
  return { fault: `status ${status}`, kind: 'unavailable', getResponse: () => buildProblemResponse(status) };
}

function buildBodyFault(fault: string, getBody: (body: string) => string): Fault {
  return { fault, kind: 'unreadable', getResponse: ({ body }) => ({ status: 200, body: getBody(body) }) };
}

/** The faults that mean the same on every endpoint, which a 404 does not. */
export const FAULTS_EXCEPT_404: Fault[] = [
  { fault: 'a timeout', kind: 'offline', getResponse: () => 'timeout' },
  { fault: 'a dropped connection', kind: 'offline', getResponse: () => 'dropped' },
  { ...buildStatusFault(301), fault: 'status 301 with no Location' },
  ...[400, 429, 500, 503].map(buildStatusFault),
  {
    fault: 'status 403 with HTML',
    kind: 'unavailable',
    getResponse: () => ({ status: 403, body: '<html><h1>Access Denied</h1></html>' }),
  },
  buildBodyFault('a captive portal', () => '<html><h1>Sign in to Marina Wi-Fi</h1></html>'),
  buildBodyFault('truncated JSON', (body) => body.slice(0, body.length / 2)),
  buildBodyFault('an empty body', () => ''),
  buildBodyFault('a body over 5 MB', (body) => body.padEnd(5_000_001)),
  { fault: 'missing fields', kind: 'unreadable', getResponse: () => buildJsonResponse({ properties: {} }) },
  {
    fault: 'null fields',
    kind: 'unreadable',
    getResponse: () => buildJsonResponse({ properties: null, features: null }),
  },
];

export const FAULTS = [...FAULTS_EXCEPT_404, buildStatusFault(404)];
