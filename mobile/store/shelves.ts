import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { signedOut } from './session';

/** Android cannot read back a row above 2 MB, and holds 6 MB in all. */
const maxBytes = { cart: 200_000, personal: 800_000, catalogue: 1_200_000 };
/** So that one long scroll does not push everything else off its shelf. */
const MAX_PAGES = 10;

export type ShelfName = keyof typeof maxBytes;

export interface SavedReply {
  /** The query's cache key. */
  key: string;
  data: unknown;
  /** Of the reply, or of the first page. Data that the app changed has none. */
  etag?: string;
  /** On the server's clock. */
  savedAt: number;
  /** Read with no argument, like Home and the FAQ. These are the last to be dropped. */
  isEssential: boolean;
}

interface Shelf {
  /** Essential ones first, then newest first. */
  replies: (SavedReply & { bytes: number })[];
}

export type Shelves = Record<ShelfName, Shelf>;

export const keptReadStarted = createAction<string>('shelves/keptReadStarted');
export const replySaved = createAction<{ shelf: ShelfName; reply: SavedReply }>('shelves/saved');
export const replyWithdrawn = createAction<string>('shelves/withdrawn');

export function isPaged(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function firstReplyOf({ data }: SavedReply): unknown {
  return isPaged(data) ? data.pages[0] : data;
}

export function allSaved({ cart, personal, catalogue }: Shelves): SavedReply[] {
  return [...cart.replies, ...personal.replies, ...catalogue.replies];
}

export function findSaved(shelves: Shelves, key: string): SavedReply | undefined {
  return allSaved(shelves).find((reply) => reply.key === key);
}

function shortened(data: unknown): unknown {
  if (!isPaged(data) || data.pages.length <= MAX_PAGES) return data;
  return { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) };
}

/** redux-persist writes JSON inside JSON, and a Devanagari letter takes three bytes. */
function storedBytes(reply: SavedReply): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(reply))).length;
}

function withReply({ replies }: Shelf, reply: SavedReply, room: number): Shelf {
  const others = replies.filter(({ key }) => key !== reply.key);
  const all = [{ ...reply, bytes: storedBytes(reply) }, ...others];
  const ranked = [
    ...all.filter((one) => one.isEssential),
    ...all.filter((one) => !one.isEssential),
  ];
  return {
    replies: ranked.filter(({ bytes }) => {
      if (bytes > room) return false;
      room -= bytes;
      return true;
    }),
  };
}

const empty: Shelf = { replies: [] };

export function shelfReducer(name: ShelfName): Reducer<Shelf> {
  return (shelf = empty, action) => {
    if (replySaved.match(action) && action.payload.shelf === name) {
      const { reply } = action.payload;
      return withReply(shelf, { ...reply, data: shortened(reply.data) }, maxBytes[name]);
    }
    if (replyWithdrawn.match(action)) {
      return { replies: shelf.replies.filter(({ key }) => key !== action.payload) };
    }
    return signedOut.match(action) && name !== 'catalogue' ? empty : shelf;
  };
}
