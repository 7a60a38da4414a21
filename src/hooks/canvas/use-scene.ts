import { useEffect, useRef } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import type { DoodleBounds } from "@/rendering/doodles/bounds";
import { disposeRetiredObjects, EMPTY_SCENE, type RetiredObjects, type Scene } from "@/rendering/doodles/scene";
import { type SceneItem, SceneRenderer, type SceneRequest } from "@/rendering/doodles/scene-renderer";
import { CheckpointFiles } from "@/services/rendered-images/checkpoint-files";
import { releaseTouchResults } from "@/utils/canvas/touch-reducer";
import type { TouchState } from "@/utils/canvas/touch-state";

import { useStableCallback } from "./use-stable-callback";

interface SharedScene {
  scene: SharedValue<Scene>;
  progress: SharedValue<number>;
}

/** In one step on the UI thread, so that no frame shows a stroke twice, lacks it, or uses a disposed object. */
function switchScene(
  { scene, progress }: SharedScene,
  touch: SharedValue<TouchState>,
  nextScene: Scene,
  retiredObjects: RetiredObjects,
  touchSerial: number,
): void {
  "worklet";
  const { animation } = nextScene;
  if (animation && animation.itemId !== scene.get().animation?.itemId) {
    progress.set(0);
    // With reduced motion, withTiming jumps to the end.
    progress.set(withTiming(1, { duration: animation.duration, easing: Easing.linear }));
  }
  scene.set(nextScene);
  touch.set(releaseTouchResults(touch.get(), touchSerial));
  disposeRetiredObjects(retiredObjects);
}

/** Renders `request` on the JS thread and hands the scene to the UI thread. */
export function useScene(
  bounds: DoodleBounds,
  request: SceneRequest,
  touch: SharedValue<TouchState>,
  onItemsShown?: (items: readonly SceneItem[]) => void,
): SharedScene {
  const { feedback, files } = useServices();
  const { cacheDirectory } = useAccount();
  const scene = useSharedValue(EMPTY_SCENE);
  const progress = useSharedValue(1);
  const rendererRef = useRef<SceneRenderer>(null);

  const onScene = useStableCallback((nextScene: Scene, retiredObjects: RetiredObjects, shown: SceneRequest | null) => {
    scheduleOnUI(switchScene, { scene, progress }, touch, nextScene, retiredObjects, shown?.touchSerial ?? 0);
    onItemsShown?.(shown?.items ?? []);
  });
  const onError = useStableCallback((error: unknown) => {
    console.warn("SceneRenderer failed", error);
    feedback.showToast({ kind: "error", title: "Couldn't show all doodles" });
  });

  useEffect(() => {
    const controller = new AbortController();
    const checkpointFiles = new CheckpointFiles(files, cacheDirectory, controller.signal);
    const renderer = new SceneRenderer(bounds, { onScene, onError }, checkpointFiles);
    rendererRef.current = renderer;
    return () => {
      controller.abort();
      void renderer.dispose();
    };
  }, [bounds, files, cacheDirectory, onScene, onError]);

  useEffect(() => void rendererRef.current?.requestScene(request), [bounds, request]);

  return { scene, progress };
}
