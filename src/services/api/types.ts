import type { AddOperation, BatchMessage, CancelStrokeEvent, LiveStrokeEvent } from "./generated";

export type {
  AlbumResponse as Album,
  DoodleItemResponse as DoodleItem,
  ExportFormat,
  ExportResolution,
  Person,
  PhotoResponse as Photo,
  PhotoSource,
  SessionResponse as Credentials,
  SharedPhoto,
  StoredImage,
  UserResponse as User,
  Viewer,
} from "./generated";

export type DoodleData = AddOperation["data"];
export type ServerEvent = BatchMessage["events"][number];
export type StrokeEvent = LiveStrokeEvent | CancelStrokeEvent;
