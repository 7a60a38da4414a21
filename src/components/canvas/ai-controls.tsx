import { ActivityIndicator } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import type { AiUnavailableReason, CanvasEditor } from "@/hooks/canvas/use-canvas-editor";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import { getErrorCode } from "@/services/api/errors";
import { colors } from "@/utils/colors";
import type { DoodleDataOf } from "@/utils/doodle-geometry";
import { formatCount } from "@/utils/text";

import { ControlRow, RowText } from "./control-row";
import { KeepButton } from "./keep-button";
import { Stepper } from "./stepper";

interface AiControlsProps {
  photoId: string;
  editor: CanvasEditor;
  /** Leaves the AI tool. */
  onClose: () => void;
}

const UNAVAILABLE_MESSAGES: Record<AiUnavailableReason, string> = {
  draft: "AI doodles work once you keep this photo.",
  offline: "AI doodles need a connection.",
  limit: getErrorMessage({ code: "ai_limit_reached" }),
};

function AiInstructions({ photoId, editor, onClose }: AiControlsProps) {
  const { unavailableReason, usesLeft } = editor.ai;
  return (
    <>
      <ControlRow>
        <RowText lineCount={2} className={unavailableReason ? "font-semibold text-warning" : undefined}>
          {unavailableReason
            ? UNAVAILABLE_MESSAGES[unavailableReason]
            : "Trace one line: a zigzag over a head, an arc in the sky, a loop."}
        </RowText>
      </ControlRow>
      <ControlRow>
        {unavailableReason && <Button label="Use the pen" variant="secondary" isCompact onPress={onClose} />}
        {unavailableReason === "draft" && <KeepButton photoId={photoId} />}
        {!unavailableReason && usesLeft !== undefined && (
          <Badge icon="sparkles" color="premium" label={`${formatCount(usesLeft, "AI doodle")} left this month`} />
        )}
      </ControlRow>
    </>
  );
}

export function AiControls({ photoId, editor, onClose }: AiControlsProps) {
  const { feedback, createUuid } = useServices();
  const { ai } = editor;
  const { state } = ai;

  async function cancelJob(): Promise<void> {
    onClose();
    if (await ai.cancelJob()) {
      feedback.showToast({ kind: "success", title: "It will wait under AI" });
    }
  }

  async function addVariant(variant: DoodleDataOf<"ai">): Promise<void> {
    onClose();
    if (await editor.edits.addItem(createUuid(), variant)) {
      feedback.playHaptic("success");
      ai.clearJob();
    }
  }

  async function discardVariants(): Promise<void> {
    const message = "They have used one of this month's AI doodles.";
    if (
      await feedback.askConfirmation({
        title: "Discard these doodles?",
        message,
        confirmLabel: "Discard",
        isDestructive: true,
      })
    ) {
      ai.clearJob();
    }
  }

  if (state.status === "idle") {
    return <AiInstructions photoId={photoId} editor={editor} onClose={onClose} />;
  }
  if (state.status === "ready") {
    return (
      <>
        <ControlRow>
          <Stepper noun="idea" onStep={ai.stepVariant}>
            <RowText className="min-w-28 font-semibold text-foreground">{`Idea ${state.variantIndex + 1} of ${state.variantCount}`}</RowText>
          </Stepper>
        </ControlRow>
        <ControlRow>
          <Button label="Discard" variant="secondary" isCompact onPress={() => void discardVariants()} />
          <Button label="Add to photo" icon="sparkles" isCompact onPress={() => void addVariant(state.variant)} />
        </ControlRow>
      </>
    );
  }
  const isFailed = state.status === "failed";
  return (
    <>
      <ControlRow>
        {!isFailed && <ActivityIndicator color={colors.premium} />}
        <RowText lineCount={2} className={isFailed ? "font-semibold text-warning" : undefined}>
          {isFailed ? getErrorMessage(state.error) : "Sketching three ideas…"}
        </RowText>
      </ControlRow>
      <ControlRow>
        <Button label="Cancel" variant="secondary" isCompact onPress={() => void cancelJob()} />
        {isFailed && getErrorCode(state.error) !== "ai_limit_reached" && (
          <Button label="Try again" icon="retry" isCompact onPress={ai.retryJob} />
        )}
      </ControlRow>
    </>
  );
}
