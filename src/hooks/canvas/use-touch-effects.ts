import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { type FinishedStroke, StrokeRecorder } from "@/services/canvas/stroke-recorder";
import type { Scope } from "@/services/sync/scope";
import type { TouchEffect } from "@/utils/canvas/touch-state";
import { NO_ZOOM, type Zoom } from "@/utils/canvas/view";
import type { DoodleTransform } from "@/utils/doodle-geometry";
import type { Point } from "@/utils/point-codec";

import { useStableCallback } from "./use-stable-callback";

interface TouchHandlers {
  /** False for a stroke that is not sent to other members. */
  isStrokeRelayed: boolean;
  onStroke: (stroke: FinishedStroke) => void;
  /** Returns true when the tap should leave a dot. */
  onTap: (point: Point, tolerance: number) => boolean;
  onDragStart: (itemId: string) => void;
  /** `transform` is null when the item was dropped on the delete target. */
  onDragEnd: (itemId: string, transform: DoodleTransform | null) => void;
  onSwipe: (step: 1 | -1) => void;
}

interface TouchEffects {
  handleEffect: (effect: TouchEffect) => void;
  /** The zoom at the end of the last gesture. */
  zoom: Zoom;
  /** The last stroke or drag that has been handled. */
  touchSerial: number;
}

/** Turns the UI thread's effects into edits and live strokes. A point of a stroke causes no render. */
export function useTouchEffects(photoId: string, scope: Scope | null, handlers: TouchHandlers): TouchEffects {
  const { createUuid, feedback } = useServices();
  const { sync } = useAccount();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [touchSerial, setTouchSerial] = useState(0);
  const sendMessage = useStableCallback<[Parameters<typeof sync.sendLiveStroke>[1]]>((message) => {
    if (scope !== null) {
      sync.sendLiveStroke(scope, message);
    }
  });
  const [recorder] = useState(() => new StrokeRecorder(photoId, sendMessage));

  const finishStroke = useStableCallback(() => {
    const stroke = recorder.finishStroke();
    if (stroke) {
      handlers.onStroke(stroke);
    }
  });
  // Leaving the screen in the middle of a stroke keeps it.
  useEffect(() => finishStroke, [finishStroke]);

  function handleEffect(effect: TouchEffect): void {
    switch (effect.type) {
      case "strokeStart":
        return recorder.startStroke(createUuid(), effect.stroke, { isRelayed: handlers.isStrokeRelayed });
      case "strokePoint":
        return recorder.addPoint(effect.point);
      case "strokeCancel":
        return recorder.cancelStroke();
      case "strokeEnd":
        finishStroke();
        return setTouchSerial(effect.serial);
      case "tap":
        if (handlers.onTap(effect.point, effect.tolerance)) {
          finishStroke();
        }
        recorder.cancelStroke();
        return setTouchSerial(effect.serial);
      case "dragStart":
        return handlers.onDragStart(effect.itemId);
      case "dragEnd":
        handlers.onDragEnd(effect.itemId, effect.isDeleted ? null : effect.transform);
        return setTouchSerial(effect.serial);
      case "snap":
        return feedback.playHaptic("tick");
      case "zoomEnd":
        return setZoom(effect.zoom);
      case "swipe":
        return handlers.onSwipe(effect.step);
    }
  }

  return { handleEffect, zoom, touchSerial };
}
