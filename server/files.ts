import { join } from 'node:path';

/** A file that ships beside the server. This module sits at the root so that the bundle agrees. */
export function serverFile(...path: string[]): string {
  return join(import.meta.dirname, ...path);
}
