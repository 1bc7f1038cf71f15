import type { FastifyInstance, InjectOptions } from 'fastify';

type Method = NonNullable<InjectOptions['method']>;
type Send<Result> = (path: string, body?: object, headers?: Record<string, string>) => Result;

function verbs<Result>(using: (method: Method) => Send<Result>) {
  return {
    get: using('GET'),
    post: using('POST'),
    put: using('PUT'),
    patch: using('PATCH'),
    delete: using('DELETE'),
  };
}

/**
 * The API as one person calls it. `client.post(...)` gives the reply and throws on a refusal;
 * `client.try.post(...)` gives `{ status, code, body }` either way.
 */
export function apiClient(app: FastifyInstance, token?: string) {
  const attempt =
    (method: Method) =>
    async (url: string, payload?: object, extra = {}) => {
      const headers = { ...(token && { authorization: `Bearer ${token}` }), ...extra };
      const reply = await app.inject({ method, url, payload, headers });
      const isJson = String(reply.headers['content-type']).includes('json');
      const body = isJson ? reply.json() : reply.rawPayload;
      return { status: reply.statusCode, code: body.error?.code, body, headers: reply.headers };
    };
  const demand =
    (method: Method) =>
    async (url: string, payload?: object, headers = {}) => {
      const { status, body } = await attempt(method)(url, payload, headers);
      if (status !== 200)
        throw new Error(`${method} ${url} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  return { ...verbs(demand), try: verbs(attempt) };
}
