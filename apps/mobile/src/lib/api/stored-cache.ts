import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { expo } from '../../../app.json';
import { refusalOf } from './failures';
import { cacheLifetime } from './query-client';

// Android reads a stored value through a 2 MB window, and a character can take three bytes.
const mostCharacters = 600_000;

// A screen's answers arrive together, and are written together.
const writeDelay = 500;

type StoredQuery = PersistedClient['clientState']['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

function toStored(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    // Stale from the start: the app may be closed between a change and the next write.
    state: {
      ...query.state,
      data: kept,
      isInvalidated: true,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recent answers that fit, and of a list only its first page. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(toStored)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let room = mostCharacters;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > room) continue;
    queries.push(query);
    room -= length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const storage = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'mohur.cache',
  serialize: serializeCache,
  // A write that the library holds back can't be called off, and could land after the cache was cleared.
  throttleTime: 0,
});

const editionOf = ({ clientState }: PersistedClient) =>
  clientState.queries.map(({ state }) => state.dataUpdatedAt).join();

let latestEdition = '';
let nextWrite: ReturnType<typeof setTimeout> | undefined;

/** The library asks for a write at every step of every request, polls included. Only news is written. */
const persister: Persister = {
  restoreClient: storage.restoreClient,
  persistClient(client) {
    const edition = editionOf(client);
    if (edition === latestEdition) return;
    latestEdition = edition;
    clearTimeout(nextWrite);
    nextWrite = setTimeout(() => storage.persistClient(client), writeDelay);
  },
  removeClient() {
    latestEdition = '';
    clearTimeout(nextWrite);
    return storage.removeClient();
  },
};

export const storedCache = {
  persister,
  maxAge: cacheLifetime,
  buster: expo.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }: Query) =>
      state.data !== undefined && !meta?.background && !refusalOf(state.error),
  },
};
