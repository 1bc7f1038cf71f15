import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const socketFolders = ['/var/run/postgresql', '/tmp'];

/** A database on the local PostgreSQL, reached as `psql` would: by socket, as the current user. */
export function localDatabaseUrl(name: string): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const socket = socketFolders.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/${name}`;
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
