import type { RefusalReply } from '@halbeej/core/api/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../platform/outage';
import { Refusal } from '../platform/refusal';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  // An address that cannot be an id names nothing.
  if (error.validationContext === 'params') return new Refusal('not_found');
  if (error.validation) {
    const fields = error.validation.slice(0, 20).map(({ instancePath, message }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    return new Refusal('malformed', { fields });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_often');
  if (status < 500) return new Refusal('malformed');
  return new Refusal(status === 503 || isOutage(error) ? 'busy' : 'server_error');
}

export function sendError(err: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toRefusal(err);
  const isFault = status === 500 || (status === 503 && isOutage(err));
  if (isFault) request.log.error({ err }, 'request failed');
  const body: RefusalReply = { error: { code, message, details } };
  void reply.status(status).type('application/json').send(body);
}
