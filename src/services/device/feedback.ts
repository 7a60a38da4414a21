import { toast } from "burnt";
import * as Haptics from "expo-haptics";
import { Alert } from "react-native";

import type { Feedback, Haptic } from "@/services/interfaces/feedback";

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const deviceFeedback: Feedback = {
  showToast: ({ kind, title, message }) =>
    toast({ title, message, preset: kind === "success" ? "done" : "error", haptic: kind, duration: 3 }),
  showAlert: (title, message) => Alert.alert(title, message),
  askConfirmation: ({ title, message, confirmLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: "Cancel", style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  playHaptic: (haptic) => void HAPTICS[haptic](),
};
