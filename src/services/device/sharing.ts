import * as Clipboard from "expo-clipboard";
import { Asset } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/services/interfaces/sharing";

export const deviceSharing: Sharing = {
  shareImage: (uri) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
  shareText: async (message) => void (await Share.share({ message })),
  saveImage: async (uri) => void (await Asset.create(uri)),
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
  readClipboard: () => Clipboard.getStringAsync(),
};
