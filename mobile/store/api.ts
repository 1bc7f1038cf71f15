import type { ReplyOf, RequestOf, Route } from '@halbeej/core/api/route';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { callServer } from './callServer';
import type { Call } from './client';

export const tagTypes = [
  'Addresses',
  'Cart',
  'Catalogue',
  'Faq',
  'Farm',
  'History',
  'Me',
  'Notifications',
  'Offers',
  'Orders',
  'Rentals',
  'Reviews',
  'Shop',
  'Team',
  'Tickets',
  'Uic',
] as const;
type Tag = (typeof tagTypes)[number];

/** Each feature adds its endpoints in `endpoints/`, with `read`, `readPages` and `write`. */
export const api = createApi({
  baseQuery: callServer,
  tagTypes,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

type Client = typeof callServer;
type Builder = EndpointBuilder<Client, Tag, 'api'>;

/** A hook's argument: the route's `params`, `query`, `headers` and `body`, or nothing. */
type ArgumentOf<R extends Route> = R extends { upload: object }
  ? RequestOf<R> & { body: FormData }
  : keyof RequestOf<R> extends never
    ? void
    : RequestOf<R>;

type Read<R extends Route> = QueryDefinition<ArgumentOf<R>, Client, Tag, ReplyOf<R>, 'api'>;
type Write<R extends Route> = MutationDefinition<ArgumentOf<R>, Client, Tag, ReplyOf<R>, 'api'>;
type Pages<R extends Route> = InfiniteQueryDefinition<
  ArgumentOf<R>,
  string | null,
  Client,
  Tag,
  ReplyOf<R>,
  'api'
>;
type ReadOption = 'providesTags' | 'extraOptions' | 'onQueryStarted' | 'keepUnusedDataFor';

function callOf(route: Route, argument: unknown): Call {
  return { route, ...(argument as Omit<Call, 'route'> | undefined) };
}

export function read<R extends Route>(
  build: Builder,
  route: R,
  options?: Pick<Read<NoInfer<R>>, ReadOption>,
): Read<R> {
  return build.query({
    ...options,
    query: (argument: unknown) => callOf(route, argument),
  } as never);
}

export function readPages<R extends Route>(
  build: Builder,
  route: R,
  options?: Pick<Pages<NoInfer<R>>, ReadOption>,
): Pages<R> {
  return build.infiniteQuery({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: unknown; pageParam: string | null }) => {
      const call = callOf(route, queryArg);
      return { ...call, query: { ...call.query, cursor: pageParam } };
    },
  } as never);
}

export function write<R extends Route>(
  build: Builder,
  route: R,
  options?: Pick<Write<NoInfer<R>>, 'invalidatesTags' | 'onQueryStarted'>,
): Write<R> {
  return build.mutation({
    ...options,
    query: (argument: unknown) => callOf(route, argument),
  } as never);
}
