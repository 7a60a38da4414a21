import { create } from "zustand";

/** The invite or doodle link that was opened while signed out. It opens after sign-in. */
export const usePendingLinkStore = create<{ path: string | null }>(() => ({ path: null }));

export function setPendingLink(path: string | null): void {
  usePendingLinkStore.setState({ path });
}
