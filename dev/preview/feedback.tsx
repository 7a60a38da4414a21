import { toast } from "burnt";
import { Toaster } from "burnt/web";
import { Modal, View } from "react-native";
import { create } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { Confirmation, Feedback } from "@/services/interfaces/feedback";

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
          <View className="flex-1 items-center justify-center bg-black/60 p-6">
            <View role="alertdialog" className="w-full max-w-80 gap-2 rounded-3xl border border-border bg-card p-5">
              <AppText variant="label">{dialog.title}</AppText>
              {dialog.message && (
                <AppText variant="detail" className="text-secondary">
                  {dialog.message}
                </AppText>
              )}
              <View className="gap-2 pt-3">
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
