import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import type { CanvasEditor } from "@/hooks/canvas/use-canvas-editor";
import { describeDoodle } from "@/utils/canvas/doodle-rules";
import { applyTransformStep, type TransformStep } from "@/utils/canvas/item-transform";
import type { DoodleDataOf } from "@/utils/doodle-geometry";
import type { IconName } from "@/utils/icons";

import { ControlRow, RowText } from "./control-row";
import { Stepper } from "./stepper";

const STEP_BUTTONS: { icon: IconName; label: string; step: TransformStep }[] = [
  { icon: "rotateLeft", label: "Rotate left", step: { rotation: -Math.PI / 12 } },
  { icon: "rotateRight", label: "Rotate right", step: { rotation: Math.PI / 12 } },
  { icon: "zoomOut", label: "Smaller", step: { scale: 0.8 } },
  { icon: "zoomIn", label: "Larger", step: { scale: 1.25 } },
];

/** A screen reader's alternative to dragging. */
const MOVE_ACTIONS = [
  { name: "moveLeft", label: "Move left", step: { x: -256 } },
  { name: "moveRight", label: "Move right", step: { x: 256 } },
  { name: "moveUp", label: "Move up", step: { y: -256 } },
  { name: "moveDown", label: "Move down", step: { y: 256 } },
];

interface SelectionControlsProps {
  editor: CanvasEditor;
  selection: NonNullable<CanvasEditor["selection"]>;
  onEditText: (itemId: string, data: DoodleDataOf<"text">) => void;
}

/** Names the selected item's author. Only the author can change or delete it. */
export function SelectionControls({
  editor,
  selection: { item, author, isOwn, isEditable },
  onEditText,
}: SelectionControlsProps) {
  const { id, data, photoId, authorId } = item;
  const isMovable = isEditable && data.type !== "stroke";
  const description = `${isOwn ? "Your" : `${author?.displayName ?? "Someone"}'s`} ${describeDoodle(data)}`;
  const deleteItem = () => editor.edits.changeItem(id, null);
  const deselectItem = () => editor.selectItem(null);

  function applyStep(step: TransformStep | undefined): void {
    if (step && data.type !== "stroke") {
      editor.edits.changeItem(id, { ...data, transform: applyTransformStep(data.transform, step) });
    }
  }

  return (
    <>
      <ControlRow>
        <Stepper noun="doodle" onStep={editor.stepSelection}>
          <View
            accessible
            aria-label={description}
            accessibilityActions={isMovable ? MOVE_ACTIONS.map(({ name, label }) => ({ name, label })) : []}
            onAccessibilityAction={({ nativeEvent }) =>
              applyStep(MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.step)
            }
            className="flex-1 flex-row items-center justify-center gap-2"
          >
            {author && <Avatar person={author} size={24} />}
            <RowText className="font-semibold text-foreground">{description}</RowText>
          </View>
        </Stepper>
      </ControlRow>
      {isMovable ? (
        <ControlRow className="justify-evenly gap-0 px-1">
          <IconButton icon="delete" label="Delete" className="bg-destructive/30" onPress={deleteItem} />
          {data.type === "text" && (
            <IconButton icon="edit" label="Edit text" variant="plain" onPress={() => onEditText(id, data)} />
          )}
          {STEP_BUTTONS.map(({ icon, label, step }) => (
            <IconButton key={label} icon={icon} label={label} variant="plain" onPress={() => applyStep(step)} />
          ))}
          <IconButton icon="check" label="Done" variant="primary" onPress={deselectItem} />
        </ControlRow>
      ) : (
        <ControlRow>
          {isEditable && <Button label="Delete" icon="delete" variant="destructive" isCompact onPress={deleteItem} />}
          {!isOwn && (
            <Button
              label="Report"
              icon="report"
              variant="secondary"
              isCompact
              onPress={() => router.push({ pathname: "/report", params: { photoId, userId: authorId } })}
            />
          )}
          <Button label="Done" variant="secondary" isCompact onPress={deselectItem} />
        </ControlRow>
      )}
    </>
  );
}
