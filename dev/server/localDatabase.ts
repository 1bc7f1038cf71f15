import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const socketFolders = ['/var/run/postgresql', '/tmp'];

function localDatabaseUrl(name: string): string {
  const { PGHOST, PGPORT = '5432' } = process.env;
  const socket = socketFolders.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? 'localhost');
  return `postgres://${host}:${PGPORT}/${name}`;
}

/** `DATABASE_URL`, or else the named local database, reached as `psql` would reach it. */
export function databaseUrlOr(name: string): string {
  // PostgreSQL allows a user with no host, but `URL` does not.
  const url = new URL(
    process.env.DATABASE_URL?.replace('@/', '@localhost/') || localDatabaseUrl(name),
  );
  // The driver looks for the current user only in $USER, which containers leave unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

/** Another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement, such as `create database`, from the server's maintenance database. */
export async function administer(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(siblingUrl(databaseUrl, 'postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
