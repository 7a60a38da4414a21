import * as Clipboard from "expo-clipboard";
import { Asset } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/services/interfaces/sharing";

export const deviceSharing: Sharing = {
  shareImage: (uri) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
  async shareText(message) {
    await Share.share({ message });
  },
  async saveImage(uri) {
    await Asset.create(uri);
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  readClipboard: () => Clipboard.getStringAsync(),
};
