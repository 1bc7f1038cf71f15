import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/refusal';

export interface Upload {
  fileName: string;
  bytes: Buffer;
  fields: Record<string, unknown>;
}

/** Reads a multipart form with one `file`, whose other fields may come before or after it. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const roomForFields = 1024 * 1024;
  if (Number(request.headers['content-length']) > maxBytes + roomForFields) {
    throw new Refusal('too_large');
  }
  const fields: Upload['fields'] = {};
  let file: Omit<Upload, 'fields'> | undefined;
  for await (const part of request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: 20 },
  })) {
    if (part.type === 'file') file = { fileName: part.filename, bytes: await part.toBuffer() };
    else fields[part.fieldname] = part.value;
  }
  if (!file) throw new Refusal('malformed', { fields: [{ path: 'file', message: 'required' }] });
  return { ...file, fields };
}
