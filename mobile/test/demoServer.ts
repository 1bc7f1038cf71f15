import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import axios, { AxiosHeaders } from 'axios';
import type { Request } from './network';

/** The real server on a throw-away copy of the demo shop, with a session for each test login. */
export async function startDemoServer() {
  const script = join(__dirname, '../../test/support/serveDemo.ts');
  const child = fork(script, { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [{ origin, sessions }] = await Promise.race([once(child, 'message'), exited]);
  if (!origin) throw new Error('The demo server did not start');

  async function answer(config: Partial<Request>) {
    const { method, headers, data } = config;
    const call = request(axios.getUri({ ...config, baseURL: origin }), {
      method,
      headers: AxiosHeaders.from(headers).toJSON(true),
    });
    const [reply] = await once(call.end(data), 'response');
    return { status: reply.statusCode, headers: reply.headers, data: await text(reply) };
  }

  function stop() {
    child.disconnect();
    return exited;
  }

  return { sessions, answer, stop };
}
