import type { Readable } from 'node:stream';
import type { Role } from '@halbeej/core/accounts/api';
import type { Access, ParsedRequestOf, Route } from '@halbeej/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Job } from '../platform/jobs';
import type { Shop } from '../shop';

export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}

type CallerFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'optional'
    ? Caller | null
    : Caller;

type Call<R extends Route> = ParsedRequestOf<R> & {
  shop: Shop;
  user: CallerFor<R['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<R extends Route> = R['reply'] extends z.ZodType
  ? z.input<R['reply']>
  : Buffer | Readable;

export interface Endpoint<R extends Route = Route> {
  route: R;
  handle(call: Call<R>): Promise<unknown>;
}

/** Pairs a route of the contract with its handler, which gets checked input and a checked caller. */
export function serve<R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<Result<R>>,
): Endpoint {
  return { route, handle: handle as Endpoint['handle'] };
}

/** What a subject's folder adds to the server. */
export interface Subject {
  endpoints: Endpoint[];
  jobs?: Job[];
}
