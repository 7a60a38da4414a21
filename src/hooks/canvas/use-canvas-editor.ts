import { useState } from "react";

import { useAccount, useCurrentUser } from "@/hooks/use-account";
import { useBilling } from "@/hooks/use-billing";
import type { PhotoState } from "@/hooks/use-photo";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { DoodleBounds } from "@/rendering/doodles/bounds";
import type { SceneContent } from "@/rendering/doodles/scene-renderer";
import type { DoodleView, PhotoView } from "@/services/sync/types";
import { useCanvasStore } from "@/store/canvas-store";
import { getInitialTransform } from "@/utils/canvas/item-transform";
import { AI_DRAWING_DURATION_MS } from "@/utils/canvas/playback";
import type { MovableItem, TouchContext } from "@/utils/canvas/touch-state";
import type { CanvasLayout } from "@/utils/canvas/view";
import { colors, getMemberColor } from "@/utils/colors";
import type { DoodleDataOf, MovableData } from "@/utils/doodle-geometry";
import { DEFAULT_PEN_COLOR, DEFAULT_PEN_WIDTH, isFreeColor } from "@/utils/pen";
import type { Point } from "@/utils/point-codec";

import { type AiState, useAiDoodle } from "./use-ai-doodle";
import { useDoodleEdits } from "./use-doodle-edits";
import { useNewAiItemId } from "./use-new-ai-item";
import { usePlayback } from "./use-playback";
import { useTouchEffects } from "./use-touch-effects";

/** What one finger does. Text, emoji and stickers are added through overlays and leave the tool as it is. */
export type CanvasTool = "pen" | "ai" | "select";

/** Why an AI job cannot start. */
export type AiUnavailableReason = "draft" | "offline" | "limit";

export interface OpenPhoto extends PhotoState {
  photo: PhotoView;
}

interface EditorOptions {
  openPhoto: OpenPhoto;
  tool: CanvasTool;
  bounds: DoodleBounds;
  layout: CanvasLayout;
  onEditText: (itemId: string, data: DoodleDataOf<"text">) => void;
  onStepPhoto: (step: 1 | -1) => void;
}

export type CanvasEditor = ReturnType<typeof useCanvasEditor>;

const AI_PEN = { color: colors.premium, width: DEFAULT_PEN_WIDTH };

/** Shows the traced stroke while the job runs, and then the current variant drawing itself. */
function addAiPreview(content: SceneContent, state: AiState): SceneContent {
  if (state.status === "idle") {
    return content;
  }
  if (state.status !== "ready") {
    return { ...content, items: [...content.items, { id: state.request.jobId, data: state.request.trace }] };
  }
  const id = `${state.request.jobId}:${state.variantIndex}`;
  const animation = { itemId: id, duration: AI_DRAWING_DURATION_MS };
  return { ...content, items: [...content.items, { id, data: state.variant }], animation };
}

/** The state and the rules of the canvas for one photo: what is shown, what is selected, and what a touch does. */
export function useCanvasEditor({ openPhoto, tool, bounds, layout, onEditText, onStepPhoto }: EditorOptions) {
  const { photo, scope, items, areItemsLoaded, people, isReadOnly, kind } = openPhoto;
  const { createUuid } = useServices();
  const { userId } = useAccount();
  const { isPremium } = useCurrentUser();
  const { isOffline } = useSyncStatus();
  const aiUsesLeft = useBilling().status?.aiUsesLeft;
  const chosenColor = useCanvasStore((state) => state.penColor);
  const penWidth = useCanvasStore((state) => state.penWidth);
  const edits = useDoodleEdits(photo.id, scope);
  const ai = useAiDoodle(photo.id);
  const playback = usePlayback(items);
  const newAiItemId = useNewAiItemId(items, areItemsLoaded);
  const [selectedId, selectItem] = useState<string | null>(null);

  const isPlaying = playback.content !== null;
  const isSelectable = tool !== "ai" && !isPlaying;
  const selectedItem = (isSelectable && items.find(({ id }) => id === selectedId)) || null;
  const isEditable = (item: DoodleView) => item.authorId === userId && !isReadOnly;
  const pen = { color: isPremium || isFreeColor(chosenColor) ? chosenColor : DEFAULT_PEN_COLOR, width: penWidth };
  const aiUnavailableReason: AiUnavailableReason | null =
    kind === "draft" ? "draft" : isOffline ? "offline" : aiUsesLeft === 0 ? "limit" : null;

  function handleTap(point: Point, tolerance: number): boolean {
    if (!isSelectable) {
      playback.stopPlayback();
      return false;
    }
    const item = bounds.findItemAt(items, point, tolerance);
    if (item && item === selectedItem && item.data.type === "text" && isEditable(item)) {
      onEditText(item.id, item.data);
      return false;
    }
    // The pen can dot an "i" next to the user's own ink.
    const isInk = tool === "pen" && (!item || (item.data.type === "stroke" && isEditable(item)));
    selectItem(item && !isInk ? item.id : null);
    return isInk && selectedItem === null;
  }

  const { handleEffect, zoom, touchSerial } = useTouchEffects(photo.id, scope, {
    isStrokeRelayed: tool === "pen",
    onStroke({ id, data, isRelayed }) {
      selectItem(null);
      // Not `tool`, which another finger can change during the stroke.
      if (isRelayed) {
        void edits.addItem(id, data);
      } else {
        ai.startJob(data);
      }
    },
    onTap: handleTap,
    onDragStart: selectItem,
    onDragEnd(itemId, transform) {
      const data = items.find(({ id }) => id === itemId)?.data;
      if (data && data.type !== "stroke") {
        edits.changeItem(itemId, transform && { ...data, transform });
      }
    },
    onSwipe: (step) => (tool === "ai" && ai.state.status === "ready" ? ai.stepVariant(step) : onStepPhoto(step)),
  });

  function getMovableItems(candidates: readonly DoodleView[]): MovableItem[] {
    return candidates
      .filter(isEditable)
      .flatMap(({ id, data }) =>
        data.type === "stroke" ? [] : { id, bounds: bounds.getOwnBounds(data), transform: data.transform },
      );
  }

  function getTouchContext(): TouchContext {
    const selectedItems = getMovableItems(selectedItem ? [selectedItem] : []);
    // An AI doodle can frame the whole photo, so it must be selected before it is dragged.
    const otherItems =
      tool === "select" && isSelectable ? getMovableItems(items.filter(({ data }) => data.type !== "ai")) : [];
    const canTrace = ai.state.status === "idle" && aiUnavailableReason === null;
    const pens = { pen, ai: canTrace ? AI_PEN : null, select: null };
    return {
      layout,
      pen: isPlaying ? null : pens[tool],
      draggableItems: [...selectedItems, ...otherItems.reverse()],
      pinchableItem: selectedItems[0] ?? null,
    };
  }

  const touchContext = getTouchContext();
  const selectedAuthor = people.find(({ id }) => id === selectedItem?.authorId) ?? null;
  const content: SceneContent = {
    items,
    selection: selectedItem && {
      itemId: selectedItem.id,
      color:
        selectedAuthor && selectedAuthor.id !== userId ? getMemberColor(selectedAuthor.colorIndex) : colors.foreground,
      isMovable: touchContext.pinchableItem !== null,
    },
    animation: newAiItemId === null ? null : { itemId: newAiItemId, duration: AI_DRAWING_DURATION_MS },
  };

  /** Adds the item in the middle of the view, whatever its transform, and selects it. */
  function placeItem(data: MovableData): void {
    const occupiedPositions = items.flatMap((item) => (item.data.type === "stroke" ? [] : item.data.transform));
    const itemId = createUuid();
    void edits.addItem(itemId, {
      ...data,
      transform: getInitialTransform(bounds.getOwnBounds(data), occupiedPositions, layout, zoom),
    });
    selectItem(itemId);
  }

  function stepSelection(step: 1 | -1): void {
    const index = selectedItem ? items.indexOf(selectedItem) + step : Math.min(step, 0);
    selectItem(items.at(index % items.length)?.id ?? null);
  }

  return {
    sceneRequest: {
      ...(playback.content ?? (tool === "ai" ? addAiPreview(content, ai.state) : content)),
      layout,
      zoom,
      touchSerial,
    },
    touchContext,
    handleEffect,
    selection: selectedItem && {
      item: selectedItem,
      author: selectedAuthor,
      isOwn: selectedItem.authorId === userId,
      isEditable: isEditable(selectedItem),
    },
    selectItem,
    stepSelection,
    placeItem,
    pen,
    edits,
    playback,
    ai: { ...ai, unavailableReason: aiUnavailableReason, usesLeft: aiUsesLeft },
  };
}
