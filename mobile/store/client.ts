import type { Route } from '@halbeej/core/api/route';
import { SECOND } from '@halbeej/core/values/time';
import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode } from 'axios';

export interface Call {
  route: Route;
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

interface Sender {
  apiUrl: string;
  token?: string | null;
  /** The tag of the copy that the phone holds. If that is still right, the reply is a 304. */
  etag?: string;
  signal?: AbortSignal;
}

const TIMEOUT = 15 * SECOND;
const FILE_TIMEOUT = 600 * SECOND;

const client = axios.create({
  transitional: { clarifyTimeoutError: true },
  validateStatus: (status) => status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
});

const download: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT,
  // A refusal is still JSON.
  transformResponse: (bytes: ArrayBuffer, headers) =>
    String(headers['content-type']).includes('json')
      ? JSON.parse(new TextDecoder().decode(bytes))
      : bytes,
};

export function send(
  { route, params = {}, query, headers, body }: Call,
  { apiUrl, token, etag, signal }: Sender,
): Promise<AxiosResponse<unknown>> {
  return client.request({
    baseURL: apiUrl,
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    headers: {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(etag && { 'if-none-match': etag }),
    },
    data: route.method === 'GET' ? undefined : (body ?? {}),
    timeout: route.upload ? FILE_TIMEOUT : TIMEOUT,
    signal,
    ...('file' in route.reply && download),
  });
}
