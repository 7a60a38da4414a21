import { randomUUID } from "node:crypto";

import { createFakeBilling } from "@dev/billing.fake";
import { createFakeFileStore } from "@dev/files.fake";
import { createFakeNotifications } from "@dev/notifications.fake";
import { createFakePermissions } from "@dev/permissions.fake";
import { createFakePhotoLibrary } from "@dev/photo-library.fake";
import { createFakeSharing } from "@dev/sharing.fake";
import { useEffect, useImperativeHandle } from "react";

import type { ViewfinderProps } from "@/services/interfaces/camera";
import type { Confirmation, Haptic, Toast } from "@/services/interfaces/feedback";
import type { Navigation } from "@/services/interfaces/navigation";
import type { Services } from "@/services/interfaces/services";

import { createTestDatabases } from "./database";
import { fontSource } from "./fallback-fonts";
import { createFileUri, createPhotoUri, skiaImageConverter } from "./images";
import { createTestNetwork } from "./network";

function createRecordingFeedback() {
  const feedback = {
    toasts: [] as Toast[],
    alerts: [] as { title: string; message?: string }[],
    confirmations: [] as Confirmation[],
    haptics: [] as Haptic[],
    /** The simulated user's answer to every confirmation. */
    isConfirming: true,
    showToast: (toast: Toast) => void feedback.toasts.push(toast),
    showAlert: (title: string, message?: string) => void feedback.alerts.push({ title, message }),
    playHaptic: (haptic: Haptic) => void feedback.haptics.push(haptic),
    async askConfirmation(confirmation: Confirmation) {
      feedback.confirmations.push(confirmation);
      return feedback.isConfirming;
    },
  };
  return feedback;
}

function createTestCamera() {
  let scanListener: ViewfinderProps["onCodeScanned"];
  return {
    showCode: (text: string) => scanListener?.(text),
    Viewfinder({ ref, onReady, onCodeScanned }: ViewfinderProps) {
      useImperativeHandle(ref, () => ({ takePhoto: async () => createPhotoUri() }));
      useEffect(() => {
        scanListener = onCodeScanned;
        onReady?.();
      }, [onCodeScanned, onReady]);
      return null;
    },
  };
}

function createTestPhotoPicker() {
  const photoPicker = {
    /** What the simulated user selects. */
    uris: [] as string[],
    pickPhotos: async (selectionLimit: number) => photoPicker.uris.slice(0, selectionLimit),
  };
  return photoPicker;
}

function createTestLifecycle() {
  const listeners = new Set<() => void>();
  return {
    enterForeground: () => listeners.forEach((listener) => listener()),
    subscribeToForeground(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createMemorySecureStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createDefaultServices() {
  const network = createTestNetwork();
  const databases = createTestDatabases();
  const billing = createFakeBilling(randomUUID);
  return {
    apiUrl: "http://127.0.0.1:0",
    getCurrentTime: () => Date.now(),
    getTimezone: () => "Europe/Lisbon",
    createUuid: (): string => randomUUID(),
    readAsset: fontSource.readAsset,
    readFallbackFonts: fontSource.readFallbackFonts,
    billing,
    createBilling: billing.createBilling,
    databases,
    openDatabase: databases.openDatabase,
    secureStore: createMemorySecureStore(),
    files: createFakeFileStore({ fetch: network.fetch, createUri: createFileUri }),
    network,
    lifecycle: createTestLifecycle(),
    identity: { requestIdToken: async () => null } as Services["identity"],
    permissions: createFakePermissions(),
    camera: createTestCamera(),
    photoPicker: createTestPhotoPicker(),
    photoLibrary: createFakePhotoLibrary({ imageUris: async () => [createPhotoUri()], assets: [] }),
    imageConverter: skiaImageConverter,
    sharing: createFakeSharing(),
    feedback: createRecordingFeedback(),
    notifications: createFakeNotifications(),
    get navigation(): Navigation {
      // Loaded on first use, so that a test without screens does not load the router.
      return require("@dev/preview/navigation").previewNavigation;
    },
  };
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** One phone's services. Each fake records its calls and has the controls that a test needs. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return Object.defineProperties(createDefaultServices(), Object.getOwnPropertyDescriptors(overrides));
}
