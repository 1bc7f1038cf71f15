import Fastify from 'fastify';

/** An HTTP SMS gateway on loopback that keeps the query of each request. */
export async function startSmsGateway() {
  const app = Fastify({ forceCloseConnections: true });
  const gateway = {
    url: '',
    answer: { status: 202, body: '0: Accepted for delivery' },
    received: [] as Record<string, string>[],
    close: () => app.close(),
  };
  app.get('/sendsms', (request, reply) => {
    gateway.received.push({ ...(request.query as object) });
    return reply.status(gateway.answer.status).send(gateway.answer.body);
  });
  gateway.url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/sendsms`;
  return gateway;
}
