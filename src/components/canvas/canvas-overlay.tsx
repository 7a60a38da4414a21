import type { CanvasEditor } from "@/hooks/canvas/use-canvas-editor";
import { setPenColor } from "@/store/canvas-store";
import type { DoodleDataOf, MovableData } from "@/utils/doodle-geometry";
import { WHITE_INK } from "@/utils/pen";

import { EmojiPicker } from "./emoji-picker";
import { PalettePicker } from "./palette-picker";
import { StickerPicker } from "./sticker-picker";
import { TextEditor } from "./text-editor";

export type Overlay =
  | { type: "palette" | "emoji" | "sticker" | "text" }
  | { type: "editText"; itemId: string; data: DoodleDataOf<"text"> };

// `placeItem` replaces it.
const transform = { x: 0, y: 0, scale: 1, rotation: 0 };
const EMPTY_TEXT: DoodleDataOf<"text"> = {
  type: "text",
  text: "",
  color: WHITE_INK,
  font: "handwriting",
  hasBackground: false,
  transform,
};

export function CanvasOverlay({
  overlay,
  editor,
  onClose,
}: {
  overlay: Overlay;
  editor: CanvasEditor;
  onClose: () => void;
}) {
  function placeAndClose(data: MovableData): void {
    editor.placeItem(data);
    onClose();
  }

  function pickColor(color: string): void {
    setPenColor(color);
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
        <TextEditor initialData={EMPTY_TEXT} onSave={(data) => data && editor.placeItem(data)} onClose={onClose} />
      );
    case "editText":
      return (
        <TextEditor
          initialData={overlay.data}
          onSave={(data) => editor.edits.changeItem(overlay.itemId, data)}
          onClose={onClose}
        />
      );
  }
}
