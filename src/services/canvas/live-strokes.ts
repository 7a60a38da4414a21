import type { StrokeEvent } from "@/services/api/types";
import type { Stroke } from "@/utils/doodle-geometry";
import { decodePoints, MAX_POINT_COUNT } from "@/utils/point-codec";

export interface LiveStroke extends Stroke {
  id: string;
  authorId: string;
}

const IDLE_TIMEOUT_MS = 5000;

/** Assembles the strokes that friends are drawing on one photo. */
export class LiveStrokes {
  private readonly entriesById = new Map<string, { stroke: LiveStroke; timer: ReturnType<typeof setTimeout> }>();
  private shownItems: readonly { id: string }[] = [];

  constructor(private readonly onChange: (strokes: LiveStroke[]) => void) {}

  applyEvent(event: StrokeEvent): void {
    // A batch of points can arrive just after its finished item.
    if (event.type === "stroke.cancel" || this.isShown(event.id)) {
      this.removeStroke(event.id);
      return;
    }
    const { id, authorId, color, width } = event;
    const entry = this.entriesById.get(id);
    clearTimeout(entry?.timer);
    const points = [...(entry?.stroke.points ?? []), ...decodePoints(event.points)].slice(0, MAX_POINT_COUNT);
    const timer = setTimeout(() => this.removeStroke(id), IDLE_TIMEOUT_MS);
    this.entriesById.set(id, { stroke: { id, authorId, color, width, points }, timer });
    this.publishStrokes();
  }

  /** A live stroke ends only when its item is on the screen, so that the ink never blinks. */
  setShownItems(items: readonly { id: string }[]): void {
    this.shownItems = items;
    for (const id of this.entriesById.keys()) {
      if (this.isShown(id)) {
        this.removeStroke(id);
      }
    }
  }

  removeAllStrokes(): void {
    for (const id of this.entriesById.keys()) {
      this.removeStroke(id);
    }
  }

  private isShown(id: string): boolean {
    return this.shownItems.some((item) => item.id === id);
  }

  private removeStroke(id: string): void {
    clearTimeout(this.entriesById.get(id)?.timer);
    if (this.entriesById.delete(id)) {
      this.publishStrokes();
    }
  }

  private publishStrokes(): void {
    this.onChange([...this.entriesById.values()].map(({ stroke }) => stroke));
  }
}
