import { ArchivedBanner } from "@/components/premium/archived-banner";
import type { CanvasEditor, CanvasTool, OpenPhoto } from "@/hooks/canvas/use-canvas-editor";

import { AiControls } from "./ai-controls";
import { createEditTextOverlay, NEW_TEXT_OVERLAY, type Overlay } from "./canvas-overlay";
import { ControlRow, RowText } from "./control-row";
import { PenOptions } from "./pen-options";
import { PhotoRow } from "./photo-row";
import { SelectionControls } from "./selection-controls";
import { Stepper } from "./stepper";
import { Toolbar, type ToolbarAction } from "./toolbar";

interface CanvasControlsProps {
  openPhoto: OpenPhoto;
  editor: CanvasEditor;
  tool: CanvasTool;
  canCrop: boolean;
  onToolChange: (tool: CanvasTool) => void;
  onOpenOverlay: (overlay: Overlay) => void;
  onStepPhoto: (step: 1 | -1) => void;
}

function ToolRows({ openPhoto, editor, tool, canCrop, onToolChange, onOpenOverlay, onStepPhoto }: CanvasControlsProps) {
  const { items, areItemsLoaded, photo } = openPhoto;
  if (tool === "ai") {
    return <AiControls photoId={photo.id} editor={editor} onClose={() => onToolChange("pen")} />;
  }
  if (editor.selection) {
    return (
      <SelectionControls
        editor={editor}
        selection={editor.selection}
        onEditText={(itemId, data) => onOpenOverlay(createEditTextOverlay(itemId, data))}
      />
    );
  }
  const emptyHint = areItemsLoaded ? "No doodles here yet" : "Loading doodles…";
  return (
    <>
      <PhotoRow openPhoto={openPhoto} playback={editor.playback} canCrop={canCrop} onStepPhoto={onStepPhoto} />
      {tool === "pen" ? (
        <PenOptions {...editor.pen} onOpenPalette={() => onOpenOverlay({ type: "palette" })} />
      ) : (
        <ControlRow>
          <Stepper noun="doodle" isDisabled={items.length === 0} onStep={editor.stepSelection}>
            <RowText className="flex-1">{items.length === 0 ? emptyHint : "Tap any doodle"}</RowText>
          </Stepper>
        </ControlRow>
      )}
    </>
  );
}

/** The tool options and the toolbar under the photo. */
export function CanvasControls(props: CanvasControlsProps) {
  const { openPhoto, editor, tool, onToolChange, onOpenOverlay } = props;

  function handleAction(action: ToolbarAction): void {
    editor.selectItem(null);
    editor.playback.stopPlayback();
    if (action === "pen" || action === "select" || action === "ai") {
      onToolChange(action);
    } else {
      onToolChange(tool === "ai" ? "pen" : tool);
      onOpenOverlay(action === "text" ? NEW_TEXT_OVERLAY : { type: action });
    }
  }

  return (
    <>
      <ToolRows {...props} />
      {openPhoto.isReadOnly ? (
        <ArchivedBanner className="mx-4" />
      ) : (
        <Toolbar tool={tool} hasAiResult={editor.ai.state.status === "ready"} onAction={handleAction} />
      )}
    </>
  );
}
