import { toast } from "burnt";
import { Toaster } from "burnt/web";
import { Modal, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { Confirmation, Feedback } from "@/services/interfaces/feedback";
import { colors } from "@/utils/colors";

interface Dialog extends Partial<Confirmation> {
  resolve?: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export const previewFeedback: Feedback = {
  showToast: ({ kind, title, message }) =>
    toast({ title, message, preset: kind === "success" ? "done" : "error", duration: 3 }),
  showAlert: (title, message) => useDialogStore.setState({ dialog: { title, message } }),
  askConfirmation: (confirmation) =>
    new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } })),
  playHaptic: () => undefined,
};

/** Look-alikes of the system's toast and alert. */
export function FeedbackOverlays() {
  const dialog = useDialogStore((state) => state.dialog);

  function closeDialog(isConfirmed: boolean) {
    useDialogStore.setState({ dialog: null });
    dialog?.resolve?.(isConfirmed);
  }

  return (
    <>
      <Toaster theme="dark" position="top-center" mobileOffset={{ top: 56, left: 40, right: 40 }} />
      {dialog && (
        <Modal transparent>
          <View style={styles.backdrop}>
            <View role="alertdialog" style={styles.dialog}>
              <AppText variant="label">{dialog.title}</AppText>
              {dialog.message && (
                <AppText variant="detail" className="text-secondary">
                  {dialog.message}
                </AppText>
              )}
              <View style={styles.buttons}>
                {dialog.confirmLabel && (
                  <Button
                    isCompact
                    label={dialog.confirmLabel}
                    variant={dialog.isDestructive ? "destructive" : "primary"}
                    onPress={() => closeDialog(true)}
                  />
                )}
                <Button
                  isCompact
                  label={dialog.confirmLabel ? "Cancel" : "OK"}
                  variant="secondary"
                  onPress={() => closeDialog(false)}
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", padding: 24, backgroundColor: "#00000099" },
  dialog: {
    width: "100%",
    maxWidth: 320,
    gap: 8,
    padding: 20,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  buttons: { gap: 8, paddingTop: 12 },
});
