import type { Sharing } from "@/services/interfaces/sharing";

export interface FakeSharing extends Sharing {
  sharedImageUris: string[];
  savedImageUris: string[];
  sharedTexts: string[];
  clipboardText: string;
}

/** Records what the app passes to the share sheet, the photo library and the clipboard. */
export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedImageUris: [],
    savedImageUris: [],
    sharedTexts: [],
    clipboardText: "",
    shareImage: async (uri) => void sharing.sharedImageUris.push(uri),
    saveImage: async (uri) => void sharing.savedImageUris.push(uri),
    shareText: async (text) => void sharing.sharedTexts.push(text),
    async copyText(text) {
      sharing.clipboardText = text;
    },
    readClipboard: async () => sharing.clipboardText,
  };
  return sharing;
}
