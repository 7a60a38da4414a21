import type { CanvasEditor } from "@/hooks/canvas/use-canvas-editor";
import type { TextDraft, TextDraftStorage } from "@/hooks/canvas/use-text-draft";
import { setPenColor } from "@/store/canvas-store";
import type { DoodleDataOf, MovableData } from "@/utils/doodle-geometry";
import { WHITE_INK } from "@/utils/pen";

import { EmojiPicker } from "./emoji-picker";
import { PalettePicker } from "./palette-picker";
import { StickerPicker } from "./sticker-picker";
import { TextEditor } from "./text-editor";

export type Overlay = { type: "palette" | "emoji" | "sticker" } | { type: "text"; draft: TextDraft };

// `placeItem` replaces this transform.
const transform = { x: 0, y: 0, scale: 1, rotation: 0 };

export const NEW_TEXT_OVERLAY: Overlay = {
  type: "text",
  draft: {
    itemId: null,
    initialData: { type: "text", text: "", color: WHITE_INK, font: "handwriting", hasBackground: false, transform },
  },
};

export function createEditTextOverlay(itemId: string, initialData: DoodleDataOf<"text">): Overlay {
  return { type: "text", draft: { itemId, initialData } };
}

interface CanvasOverlayProps {
  overlay: Overlay;
  editor: CanvasEditor;
  draftStorage: TextDraftStorage;
  onClose: () => void;
}

export function CanvasOverlay({ overlay, editor, draftStorage, onClose }: CanvasOverlayProps) {
  function placeAndClose(data: MovableData): void {
    editor.placeItem(data);
    onClose();
  }

  function pickColor(color: string): void {
    setPenColor(color);
    onClose();
  }

  function saveText(itemId: string | null, data: MovableData | null): void {
    if (itemId !== null) {
      editor.edits.changeItem(itemId, data);
    } else if (data) {
      editor.placeItem(data);
    }
  }

  function closeTextEditor(): void {
    draftStorage.deleteDraft();
    onClose();
  }

  switch (overlay.type) {
    case "palette":
      return <PalettePicker color={editor.pen.color} onPick={pickColor} onClose={onClose} />;
    case "emoji":
      return <EmojiPicker onPick={(emoji) => placeAndClose({ type: "emoji", emoji, transform })} onClose={onClose} />;
    case "sticker":
      return (
        <StickerPicker
          onPick={(stickerId) => placeAndClose({ type: "sticker", stickerId, transform })}
          onClose={onClose}
        />
      );
    case "text":
      return (
        <TextEditor
          draft={overlay.draft}
          onChange={(changedData) => draftStorage.storeDraft({ ...overlay.draft, changedData })}
          onSave={(data) => saveText(overlay.draft.itemId, data)}
          onClose={closeTextEditor}
        />
      );
  }
}
