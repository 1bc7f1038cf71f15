import * as z from 'zod';
import { route } from '../api/route';

export const statusRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once the server can serve',
    reply: z.object({ status: z.literal('ok') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This description of the API',
    reply: z.unknown(),
  }),
};
