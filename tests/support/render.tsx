import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";

import { QueryClientProvider, timeoutManager } from "@tanstack/react-query";
import { configure, renderHook } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { type ComponentType, type PropsWithChildren, type ReactElement, useState } from "react";

import { ServicesContext } from "@/hooks/use-services";
import { SessionContext, useSession } from "@/hooks/use-session";

import type { TestPhone } from "./phone";

// These tests wait for a real server.
configure({ asyncUtilTimeout: 15_000 });

// Unmounting starts five-minute garbage collection timers, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval,
});

type RenderedRouter = ReturnType<typeof renderRouter>;

function AccountQueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={useSession().account!.queryClient}>{children}</QueryClientProvider>;
}

function createAccountWrapper({ services, session }: TestPhone): ComponentType<PropsWithChildren> {
  return ({ children }) => (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <AccountQueryProvider>{children}</AccountQueryProvider>
      </SessionContext>
    </ServicesContext>
  );
}

/** Responses and socket events update the tree at any time, not only inside `act`. */
function allowUpdatesOutsideAct(): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  Wrapper: ComponentType<PropsWithChildren>,
): RenderedRouter {
  function RealTimerWrapper({ children }: PropsWithChildren) {
    // `renderRouter` turns fake timers on just before this renders, and sockets and requests need real ones.
    useState(() => jest.useRealTimers());
    return <Wrapper>{children}</Wrapper>;
  }

  allowUpdatesOutsideAct();
  return renderRouter(routes, { initialUrl, wrapper: RealTimerWrapper });
}

/** Launches the whole app from what `phone` has stored. The app opens its own account, so `phone.sync` is stopped. */
export function renderApp(phone: TestPhone, url = "/"): RenderedRouter {
  phone.quit();
  return renderRoutes("./src/app", url, ({ children }) => (
    <ServicesContext value={phone.services}>{children}</ServicesContext>
  ));
}

/**
 * Renders `routes`, such as `{ "photos/[photoId]": Route }`, on the account of a signed-in `phone`, so that the test
 * can read and drive `phone.sync`. Every other path is an empty screen.
 */
export function renderScreen(
  phone: TestPhone,
  routes: Record<string, () => ReactElement | null>,
  url = "/",
): RenderedRouter {
  return renderRoutes({ index: () => null, "[...path]": () => null, ...routes }, url, createAccountWrapper(phone));
}

export function renderAccountHook<Result>(phone: TestPhone, useHook: () => Result) {
  allowUpdatesOutsideAct();
  return renderHook(useHook, { wrapper: createAccountWrapper(phone) });
}
