import type { FastifySchemaCompiler, onRequestHookHandler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { stateNamed } from '../places/placeNames';
import { categoryNamed, cropNamed, folded, soilNamed } from '../spreadsheets/names';

type Fields = Record<PropertyKey, unknown>;

const MOST_REPAIRS = 200;
const keyReaders = [folded, categoryNamed, cropNamed, soilNamed, stateNamed];

/** Many clients name a content type on every request, and Fastify refuses one with no content. */
export const allowEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _, done) => {
  const hasBody = headers['transfer-encoding'] || Number(headers['content-length']);
  if (!hasBody) delete headers['content-type'];
  done();
};

/** A refused `null` is a field left out, and a refused name such as "Wheat" is its key. */
function repair(input: unknown, issue: z.core.$ZodIssue): void {
  const field = issue.path.at(-1);
  const holder = issue.path
    .slice(0, -1)
    .reduce<Fields | undefined>((outer, step) => outer?.[step] as Fields, input as Fields);
  if (field === undefined || !holder) return;

  const value = holder[field];
  if (value === null && !Array.isArray(holder)) {
    delete holder[field];
  } else if (issue.code === 'invalid_value' && typeof value === 'string') {
    const keys = keyReaders.map((read) => read(value));
    holder[field] = keys.find((key) => key && issue.values.includes(key)) ?? value;
  }
}

/** Checks a request against its schema, after repairing what can have only one meaning. */
export const forgivingValidator: FastifySchemaCompiler<z.ZodType> = (definition) => {
  const validate = validatorCompiler(definition);
  return (given: Fields) => {
    // `?maxPricePaise=` sets no limit, though as a number it would read 0.
    const input =
      definition.httpPart === 'querystring'
        ? Object.fromEntries(Object.entries(given).filter(([, value]) => value !== ''))
        : given;
    const { data, error } = definition.schema.safeParse(input);
    if (!error) return { value: data };
    for (const issue of error.issues.slice(0, MOST_REPAIRS)) repair(input, issue);
    return validate(input);
  };
};
