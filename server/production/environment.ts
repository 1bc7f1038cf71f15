import * as z from 'zod';
import { templateFault } from '../sms/gateway';
import { Mistake } from './mistake';

const required = z.string('is not set');
const optional = z.string().optional();
const count = z.coerce
  .number('must be a number')
  .int('must be a whole number')
  .min(1, 'must be 1 or more');

// Fastify would read a count of hops, such as 1, as the address 0.0.0.1, and so trust no proxy.
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((one) => proxy.safeParse(one.trim()).success),
    'must be addresses or ranges, such as 10.0.0.0/8, separated by commas',
  )
  .refine((list) => !/\/0\b/.test(list), 'must not trust every address');

export const DatabaseEnvironment = z.object({
  DATABASE_URL: required
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .regex(/^[^#]*$/, 'must write # as %23'),
});

const templateIds = {
  SMS_SIGN_IN_TEMPLATE_EN: optional,
  SMS_SIGN_IN_TEMPLATE_HI: optional,
  SMS_DELIVERY_TEMPLATE_EN: optional,
  SMS_DELIVERY_TEMPLATE_HI: optional,
};

export const ServerEnvironment = DatabaseEnvironment.extend({
  SERVER_SECRET: required.min(32, 'must have 32 characters or more'),
  SMS_URL: required.superRefine((url, context) => {
    const fault = templateFault(url);
    if (fault) context.addIssue(fault);
  }),
  ...templateIds,
  SMS_ACCEPTED_TEXT: optional,
  SMS_PER_DAY: count.default(5000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number up to 65535').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: proxies.default('loopback'),
  REQUESTS_PER_MINUTE: count.default(6000),
  CODES_PER_HOUR: count.default(200),
  PROVIDERS_MODULE: optional,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
}).superRefine(
  (settings, context) => {
    if (!settings.SMS_URL?.includes('{templateId}')) return;
    for (const name of z.object(templateIds).keyof().options) {
      if (!settings[name])
        context.addIssue({ code: 'custom', path: [name], message: 'is not set' });
    }
  },
  { when: () => true },
);

/** Reads settings from the environment, naming every wrong one at once. A blank one is not set. */
export function readEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Mistake(['Fix these settings (.env.example describes them):', ...faults].join('\n'));
}
