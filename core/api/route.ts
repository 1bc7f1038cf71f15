import type * as z from 'zod';

/**
 * Who may call a route. `public` never reads the token, so its replies are the same for everyone;
 * `optional` serves guests and buyers; `courier` also admits staff.
 */
export type Access = 'public' | 'optional' | 'user' | 'courier' | 'staff';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The request is a multipart form with one `file` of at most this size, and JSON `fields`. */
  upload?: { maxBytes: number; fields?: z.ZodObject };
  /** The handler gets the body's bytes unparsed, as signature checks need. */
  rawBody?: true;
  /** A JSON schema, or the media type of a file. */
  reply: z.ZodType | { file: string };
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type RequestOf<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives once the schemas have run. */
export type ParsedRequestOf<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type ReplyOf<R extends Route> = z.output<R['reply']>;
