import type { Route } from '@halbeej/core/api/route';
import { DAY, istDate } from '@halbeej/core/values/time';
import * as z from 'zod';

export const parts = ['params', 'query', 'headers', 'body'] as const;

const inDays = (days: number) => new Date(Date.now() + days * DAY);

/** Values for fields whose rules a JSON schema does not show, by the field's name. */
const byName: [RegExp, unknown][] = [
  [/phone$/i, '+919812345678'],
  [/^pin$/, '261001'],
  [/^prefixes$/, ['26']],
  [/^code$/, '123456'],
  [/^otp$/, '1234'],
  [/^number$/, '123456789012'],
  [/^hsn$/, '1209'],
  [/^dryRun$/, 'true'],
  [/^hash$/, 'a'.repeat(16)],
  [/^(gstin|email)$/, ''],
  [/^(images)$/, []],
  [/^(bannerImage|cursor|sku|couponCode)$/, undefined],
  [/^startsAt$/, inDays(0).toISOString()],
  [/^endsAt$/, inDays(1).toISOString()],
  [/Paise$/, 15_000],
];

function sample(schema, name: string, idFor: (name: string) => string): unknown {
  const named = byName.find(([pattern]) => pattern.test(name));
  if (named) return named[1];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sample(choice, name, idFor);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const { properties = {}, propertyNames, additionalProperties } = schema;
      const keys = propertyNames?.enum ?? Object.keys(properties);
      return Object.fromEntries(
        keys.map((key) => [key, sample(properties[key] ?? additionalProperties, key, idFor)]),
      );
    }
    case 'array':
      return [sample(schema.items, name, idFor)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return { uuid: idFor(name), date: istDate(inDays(50)) }[schema.format] ?? 'wheat';
  }
}

/** A request that fills every field of a route with something that its schemas accept. */
export function validRequest(route: Route, idFor: (name: string) => string) {
  return Object.fromEntries(
    parts.flatMap((part) =>
      route[part] ? [[part, sample(z.toJSONSchema(route[part], { io: 'input' }), '', idFor)]] : [],
    ),
  );
}

// Half an emoji has no UTF-8 form, so it goes as the bytes that a careless client would send.
const inUrl = (value: unknown) =>
  encodeURIComponent(String(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%BC');

export function send(client, route: Route, { params = {}, query = {}, headers = {}, body }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((each) => `${name}=${inUrl(each)}`));
  const given = Object.entries(headers).filter(([, value]) => value !== undefined);
  return client.try[route.method.toLowerCase()](
    `${path}?${search.join('&')}`,
    body,
    Object.fromEntries(given),
  );
}
