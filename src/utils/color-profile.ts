const APP2_MARKER = 0xffe2;
const START_OF_SCAN_MARKER = 0xffda;
/** "ICC_PROFILE", a NUL, and "chunk 1 of 1". A matrix profile always fits in one chunk. */
const PROFILE_SIGNATURE = "ICC_PROFILE\0\x01\x01";
const TAG_TABLE_OFFSET = 128;
const TAG_ENTRY_BYTE_COUNT = 12;

const XYZ_D50_TO_LINEAR_SRGB = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];

export interface SeparatedJpeg {
  content: Uint8Array;
  /** Rows of the 3x3 matrix from the linear RGB of `content` to linear sRGB. Null when no conversion is needed. */
  gamutMatrix: number[][] | null;
}

/**
 * Takes a wide-gamut profile, such as Display P3, out of a JPEG and returns it as a matrix. Skia's surfaces on a phone
 * have no colour space and ignore profiles, so the renderer converts the colours itself.
 */
export function separateColorProfile(content: Uint8Array): SeparatedJpeg {
  const segment = findProfileSegment(content);
  const gamutMatrix = segment && readGamutMatrix(content.subarray(segment.profileOffset, segment.endOffset));
  if (!segment || !gamutMatrix || isIdentityMatrix(gamutMatrix)) {
    return { content, gamutMatrix: null };
  }
  const untaggedContent = new Uint8Array(content.length - (segment.endOffset - segment.startOffset));
  untaggedContent.set(content.subarray(0, segment.startOffset));
  untaggedContent.set(content.subarray(segment.endOffset), segment.startOffset);
  return { content: untaggedContent, gamutMatrix };
}

function findProfileSegment(
  content: Uint8Array,
): { startOffset: number; profileOffset: number; endOffset: number } | null {
  const view = new DataView(content.buffer, content.byteOffset, content.byteLength);
  let startOffset = 2;
  while (startOffset + 4 <= content.length && view.getUint16(startOffset) !== START_OF_SCAN_MARKER) {
    const endOffset = startOffset + 2 + view.getUint16(startOffset + 2);
    if (view.getUint16(startOffset) === APP2_MARKER && hasText(content, startOffset + 4, PROFILE_SIGNATURE)) {
      return { startOffset, profileOffset: startOffset + 4 + PROFILE_SIGNATURE.length, endOffset };
    }
    startOffset = endOffset;
  }
  return null;
}

function readGamutMatrix(profile: Uint8Array): number[][] | null {
  const primaries = ["rXYZ", "gXYZ", "bXYZ"].map((tag) => readPrimary(profile, tag));
  if (!primaries.every((primary) => primary !== null)) {
    return null;
  }
  return XYZ_D50_TO_LINEAR_SRGB.map((row) =>
    primaries.map((primary) => row.reduce((sum, factor, index) => sum + factor * (primary[index] ?? 0), 0)),
  );
}

function readPrimary(profile: Uint8Array, tag: string): number[] | null {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.byteLength);
  const lastEntryOffset = profile.length - TAG_ENTRY_BYTE_COUNT;
  for (let offset = TAG_TABLE_OFFSET + 4; offset <= lastEntryOffset; offset += TAG_ENTRY_BYTE_COUNT) {
    const valueOffset = view.getUint32(offset + 4) + 8;
    if (hasText(profile, offset, tag) && valueOffset + 12 <= profile.length) {
      return [0, 4, 8].map((componentOffset) => view.getInt32(valueOffset + componentOffset) / 0x1_0000);
    }
  }
  return null;
}

function hasText(content: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...content.subarray(offset, offset + text.length)) === text;
}

function isIdentityMatrix(matrix: number[][]): boolean {
  return matrix.every((row, rowIndex) =>
    row.every((value, columnIndex) => Math.abs(value - Number(rowIndex === columnIndex)) < 0.01),
  );
}
