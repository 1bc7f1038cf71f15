import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line a request. It names the route, never the URL, whose query can hold a phone number. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms,
      err: err ?? undefined,
    });
  }
}
