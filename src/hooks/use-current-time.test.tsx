import { act, renderHook } from "@testing-library/react-native";

import { useCurrentTime } from "./use-current-time";
import { ServicesContext } from "./use-services";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function renderCurrentTime() {
  const subscribeToForeground = jest.fn(() => () => undefined);
  const services = { getCurrentTime: Date.now, lifecycle: { subscribeToForeground } };
  const { result } = await renderHook(useCurrentTime, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { result, enterForeground: subscribeToForeground.mock.lastCall[0] };
}

test("the time advances every minute", async () => {
  const { result } = await renderCurrentTime();
  await act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(60_000);
});

test("the time catches up on foregrounding", async () => {
  const { result, enterForeground } = await renderCurrentTime();
  jest.setSystemTime(86_400_000);
  await act(enterForeground);
  expect(result.current).toBe(86_400_000);
});
