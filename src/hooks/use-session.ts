import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SessionState, SessionStore } from "@/services/account/session-store";

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession(): SessionState {
  const store = use(SessionContext);
  if (store === null) {
    throw new Error("useSession was called outside SessionProvider");
  }
  return useStore(store);
}
