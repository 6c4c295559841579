import { type AxiosAdapter, AxiosError } from 'axios';

import type { NwsHandler, NwsResponse } from './protocol';

function waitForDelay(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function followRedirect(handleRequest: NwsHandler, url: URL): NwsResponse {
  const reply = handleRequest(url);
  const target = typeof reply === 'object' && reply.headers?.location;
  return target ? handleRequest(new URL(target, url)) : reply;
}

/** Answers axios from `handleRequest` with no socket. Like a phone, it honors the timeout and a redirect. */
export function createAxiosAdapter(handleRequest: NwsHandler): AxiosAdapter {
  return async (config) => {
    const reply = followRedirect(handleRequest, new URL(config.url ?? ''));
    const timeoutMs = config.timeout ?? 0;
    if (reply === 'dropped') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout' || (reply.delayMs ?? 0) >= timeoutMs) {
      await waitForDelay(timeoutMs);
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    if (reply.delayMs) await waitForDelay(reply.delayMs);

    const response = {
      status: reply.status,
      statusText: '',
      data: reply.body,
      headers: reply.headers ?? {},
      config,
    };
    if (config.validateStatus?.(reply.status)) return response;
    throw new AxiosError(
      `Request failed with status code ${reply.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}
