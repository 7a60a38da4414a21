import type { CancelStrokeMessage, LiveStrokeMessage } from "@/services/api/generated";
import type { DoodleDataOf, Stroke } from "@/utils/doodle-geometry";
import { encodePoints, type Point } from "@/utils/point-codec";

type StrokeMessage = LiveStrokeMessage | CancelStrokeMessage;

interface Recording {
  id: string;
  color: string;
  width: number;
  points: Point[];
  isRelayed: boolean;
  sentPointCount: number;
  timer: ReturnType<typeof setInterval> | null;
}

export interface FinishedStroke {
  id: string;
  data: DoodleDataOf<"stroke">;
  isRelayed: boolean;
}

const SEND_INTERVAL_MS = 40;
const MAX_POINTS_PER_MESSAGE = 500;

/** Collects the stroke in progress on the JS thread, and relays its new points to friends in batches. */
export class StrokeRecorder {
  private recording: Recording | null = null;

  constructor(
    private readonly photoId: string,
    private readonly sendMessage: (message: StrokeMessage) => void,
  ) {}

  /** `id` becomes the item's ID, by which friends replace the live stroke with the item. */
  startStroke(id: string, { color, width, points }: Stroke, { isRelayed }: { isRelayed: boolean }): void {
    this.cancelStroke();
    const recording: Recording = { id, color, width, points: [...points], isRelayed, sentPointCount: 0, timer: null };
    recording.timer = isRelayed ? setInterval(() => this.sendNewPoints(recording), SEND_INTERVAL_MS) : null;
    this.recording = recording;
  }

  addPoint(point: Point): void {
    this.recording?.points.push(point);
  }

  /** Null when no stroke is in progress. */
  finishStroke(): FinishedStroke | null {
    const recording = this.stopRecording();
    if (!recording) {
      return null;
    }
    const { id, color, width, points, isRelayed } = recording;
    return { id, isRelayed, data: { type: "stroke", color, width, points: encodePoints(points) } };
  }

  cancelStroke(): void {
    const recording = this.stopRecording();
    if (recording && recording.sentPointCount > 0) {
      this.sendMessage({ type: "stroke.cancel", id: recording.id, photoId: this.photoId });
    }
  }

  private stopRecording(): Recording | null {
    const { recording } = this;
    if (recording?.timer) {
      clearInterval(recording.timer);
    }
    this.recording = null;
    return recording;
  }

  private sendNewPoints(recording: Recording): void {
    const { id, color, width, points, sentPointCount: offset } = recording;
    const newPoints = points.slice(offset, offset + MAX_POINTS_PER_MESSAGE);
    // A single point may still be a tap on an item, or the first finger of a pinch.
    if (newPoints.length > 0 && points.length > 1) {
      recording.sentPointCount += newPoints.length;
      this.sendMessage({
        type: "stroke.live",
        id,
        photoId: this.photoId,
        color,
        width,
        offset,
        points: encodePoints(newPoints),
      });
    }
  }
}
