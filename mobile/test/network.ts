import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export type Request = InternalAxiosRequestConfig;
export type Reply = { status?: number; data?: unknown; headers?: object } | 'no signal' | 'timeout';

/** Stands between the app and its server. A test sets `answer`, and reads `requests`. */
export const network = {
  requests: [] as Request[],
  answer: (() => 'no signal') as (request: Request) => Reply | Promise<Reply>,
};

export async function adapter(config: Request) {
  network.requests.push(config);
  const reply = await network.answer(config);
  if (reply === 'no signal') throw new AxiosError(reply, AxiosError.ERR_NETWORK, config);
  if (reply === 'timeout') throw new AxiosError(reply, AxiosError.ETIMEDOUT, config);

  const response = { status: 200, statusText: '', data: '', headers: {}, ...reply, config };
  if (config.validateStatus?.(response.status)) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Holds back every reply from now on. Gives the function that lets them arrive. */
export function holdReplies() {
  let release!: (reply: Reply) => void;
  const held = new Promise<Reply>((resolve) => (release = resolve));
  network.answer = () => held;
  return release;
}

export function refusal(status: number, code: string): Reply {
  return { status, data: { error: { code } } };
}
