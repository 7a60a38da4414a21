import { setItemAsync } from "expo-secure-store";

import { deviceSecureStore } from "./secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
}));

test("a stored token is not restored to another phone", async () => {
  await deviceSecureStore.setItem("session", "token");
  expect(setItemAsync).toHaveBeenCalledWith("session", "token", { keychainAccessible: "thisDeviceOnly" });
});
