import { type Query, QueryClient, type QueryKey } from "@tanstack/react-query";

import { getErrorCode, isRefusal } from "@/services/api/errors";
import { runInBackground } from "@/services/background-task";
import { type Database, getJsonRows } from "@/services/database/database";

const MAX_PERSISTED_QUERY_COUNT = 200;
const MAX_RETRY_COUNT = 2;

/** Spread into a query's options to keep its JSON result in SQLite, so that its screen opens offline. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity } as const;

interface PersistedQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export async function openQueryClient(database: Database): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once and its screen says so. The account refetches on reconnect.
        networkMode: "always",
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && !isRefusal(error) && getErrorCode(error) !== "network",
      },
      mutations: { networkMode: "always" },
    },
  });

  await database.migrate("queries", [
    "CREATE TABLE queries (hash TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, json TEXT NOT NULL)",
  ]);
  await database.runTransaction([
    {
      sql: "DELETE FROM queries WHERE hash NOT IN (SELECT hash FROM queries ORDER BY updated_at DESC LIMIT ?)",
      parameters: [MAX_PERSISTED_QUERY_COUNT],
    },
  ]);
  for (const { queryKey, data, updatedAt } of await getJsonRows<PersistedQuery>(database, "SELECT json FROM queries")) {
    queryClient.setQueryDefaults(queryKey, persistedQueryOptions);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success" && event.query.meta?.isPersisted) {
      runInBackground(saveQuery(database, event.query));
    }
  });
  return queryClient;
}

function saveQuery(database: Database, { queryHash, queryKey, state }: Query): Promise<void> {
  const query: PersistedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  return database.runTransaction([
    { sql: "REPLACE INTO queries VALUES (?, ?, ?)", parameters: [queryHash, query.updatedAt, JSON.stringify(query)] },
  ]);
}
