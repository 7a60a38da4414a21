export interface Sharing {
  /** Opens the system share sheet with a JPEG file. */
  shareImage(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Adds a JPEG file to the photo library. Needs the `savePhotos` permission. */
  saveImage(uri: string): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboard(): Promise<string>;
}
