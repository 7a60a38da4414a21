import { useEffect, useState } from "react";

import type { RenderControls } from "@/rendering/render-scene";
import type { ExportFile } from "@/services/exports/export-files";
import type { Services } from "@/services/interfaces/services";

import { useAction } from "./use-action";
import { useServices } from "./use-services";

export type OutputTarget = "save" | "share";

type CreateFile = (controls: RenderControls) => Promise<ExportFile>;

export interface ImageOutput {
  /** From 0 to 1 while the image is being rendered, otherwise null. */
  progress: number | null;
  /** Renders the image, then saves it to the photo library or opens the share sheet. A failure is shown as an alert. */
  outputImage: (target: OutputTarget, createFile: CreateFile) => void;
  cancelOutput: () => void;
}

export function useImageOutput(): ImageOutput {
  const services = useServices();
  const [job, setJob] = useState<{ controller: AbortController; progress: number } | null>(null);
  const activeController = job?.controller;

  useEffect(() => () => activeController?.abort(), [activeController]);

  /** Resolves with null after a cancel. */
  function runJob(createFile: CreateFile): Promise<ExportFile | null> {
    const controller = new AbortController();
    const { signal } = controller;
    const updateJob = (progress: number | null) => {
      if (!signal.aborted) {
        setJob(progress === null ? null : { controller, progress });
      }
    };
    updateJob(0);
    return createFile({ signal, onProgress: updateJob })
      .then(
        (file) => (signal.aborted ? null : file),
        (error: unknown) => (signal.aborted ? null : Promise.reject(error)),
      )
      .finally(() => updateJob(null));
  }

  const action = useAction(async ({ target, createFile }: { target: OutputTarget; createFile: CreateFile }) => {
    if (target === "save" && !(await requestSavePermission(services))) {
      return;
    }
    const file = await runJob(createFile);
    if (file) {
      await outputFile(services, target, file);
    }
  });

  return {
    progress: job?.progress ?? null,
    outputImage: (target, createFile) => action.mutate({ target, createFile }),
    cancelOutput: () => setJob(null),
  };
}

async function requestSavePermission({ permissions, feedback }: Services): Promise<boolean> {
  // Limited access to the library also allows saving.
  if ((await permissions.requestAccess("savePhotos")) !== "denied") {
    return true;
  }
  const shouldOpenSettings = await feedback.askConfirmation({
    title: "Saving photos is turned off",
    message: "Allow Gridoodle to add to your photos in Settings. Sharing works without it.",
    confirmLabel: "Open settings",
  });
  if (shouldOpenSettings) {
    await permissions.openSettings();
  }
  return false;
}

async function outputFile(
  { files, sharing, feedback }: Services,
  target: OutputTarget,
  file: ExportFile,
): Promise<void> {
  const uri = files.getUri(file.path);
  if (target === "share") {
    await sharing.shareImage(uri);
  } else {
    await sharing.saveImage(uri);
    feedback.showToast({ kind: "success", title: "Saved to your photos" });
  }
  if (file.hasUsedFallback) {
    feedback.showAlert(
      "Made from smaller copies",
      "Some photos couldn't be downloaded, so the copies on your phone were used. Try again online for the sharpest image.",
    );
  }
}
