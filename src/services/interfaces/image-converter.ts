export interface ConvertedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageConverter {
  /** Decodes any format that the phone can show into an upright JPEG on white, without metadata. Never scales up. */
  convertToJpeg(sourceUri: string, options: { maxLongEdge: number; quality: number }): Promise<ConvertedImage>;
}
