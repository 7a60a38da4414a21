import "@shopify/flash-list/jestSetup";
import { createFakePermissions } from "@dev/permissions.fake";
import { createFakePhotoLibrary, type FakePhotoLibraryOptions } from "@dev/photo-library.fake";
import { fireEvent, screen } from "@testing-library/react-native";
import { createPhotoUri } from "@tests/support/images";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { renderScreen } from "@tests/support/render";
import type { TestServer } from "@tests/support/server";
import { Stack } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import CameraRollRoute from "@/app/(app)/(fullscreen)/camera-roll/[month]";
import LibraryRoute from "@/app/(app)/(fullscreen)/library/[albumId]";
import DraftsRoute from "@/app/(app)/(sheets)/drafts";
import ImportPhotoRoute from "@/app/(app)/(sheets)/import-photo";
import KeepRoute from "@/app/(app)/(sheets)/keep/[photoId]";
import ReplayRoute from "@/app/(app)/(tabs)/replay";
import type { PermissionStatus } from "@/services/interfaces/permissions";

import { NOW } from "./library-fixture";

const ROUTES = {
  _layout: () => (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
    </GestureHandlerRootView>
  ),
  replay: ReplayRoute,
  drafts: DraftsRoute,
  "import-photo": ImportPhotoRoute,
  "camera-roll/[month]": CameraRollRoute,
  "keep/[photoId]": KeepRoute,
  "library/[albumId]": LibraryRoute,
};

/** A signed-in phone whose clock is fixed at `NOW`. */
export async function createReplayPhone(
  server: TestServer,
  libraryOptions: Partial<FakePhotoLibraryOptions>,
  access: PermissionStatus = "granted",
) {
  const clock = { now: NOW };
  const library = createFakePhotoLibrary({
    imageUris: async () => [createPhotoUri({ width: 64, height: 48 }), createPhotoUri({ width: 30, height: 40 })],
    newestTime: NOW,
    ...libraryOptions,
  });
  const phone = await createSignedInPhone(server, {
    photoLibrary: library,
    permissions: createFakePermissions({ photos: access }),
    getCurrentTime: () => clock.now,
  });
  return { phone, library, clock };
}

export function renderReplay(phone: TestPhone, url = "/replay") {
  return renderScreen(phone, ROUTES, url);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function runAccessibilityAction(label: string | RegExp, actionName: string): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
}
