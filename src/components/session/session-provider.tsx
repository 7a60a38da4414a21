import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/use-services";
import { SessionContext } from "@/hooks/use-session";
import { createSessionStore } from "@/services/account/session-store";
import { runInBackground } from "@/services/background-task";

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const [signedOutQueryClient] = useState(() => new QueryClient());
  const account = useStore(store, (state) => state.account);

  useEffect(() => {
    const restoration = store.getState().restoreSession();
    runInBackground(restoration);
    return () => runInBackground(restoration.then(() => store.getState().close()));
  }, [store]);

  return (
    <SessionContext value={store}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
