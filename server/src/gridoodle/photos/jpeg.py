"""Removes metadata from a JPEG file without re-encoding it, which Pillow cannot do."""

import regex

# In compressed data, 0xFF is followed by 0x00 or by a restart marker. Any other byte starts a segment.
MARKER_PATTERN = regex.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = 0xDA
METADATA_MARKERS = {*range(0xE0, 0xF0), 0xFE}
JFIF_PAYLOAD_LENGTH = 14
MAX_SEGMENT_COUNT = 1000


def is_color_segment(payload: bytes) -> bool:
    """Decoders need these three application segments. A longer JFIF segment holds a thumbnail."""
    is_plain_jfif = payload.startswith(b"JFIF\0") and len(payload) == JFIF_PAYLOAD_LENGTH
    return is_plain_jfif or payload.startswith((b"ICC_PROFILE\0", b"Adobe\0"))


def strip_jpeg_metadata(content: bytes) -> bytes:
    """Drop EXIF, XMP, IPTC, comments and all that follows the first image. A clean file is returned unchanged."""
    parts: list[bytes | memoryview] = [START_OF_IMAGE]
    match = MARKER_PATTERN.search(content, len(START_OF_IMAGE))
    for _ in range(MAX_SEGMENT_COUNT):
        if match is None:
            raise ValueError("The JPEG data ends before its end-of-image marker")
        if match.group() == END_OF_IMAGE:
            parts.append(END_OF_IMAGE)
            # Copying megabytes would hold the GIL, and the app's own files are clean.
            return content if sum(map(len, parts)) == len(content) else b"".join(parts)
        start, marker = match.start(), match.group()[1]
        end = start + 2 + int.from_bytes(content[start + 2 : start + 4])
        # `concurrent` releases the GIL, which the event loop would otherwise wait for during a scan of megabytes.
        match = MARKER_PATTERN.search(content, end, concurrent=True)
        if marker == START_OF_SCAN and match is not None:
            end = match.start()
        if marker not in METADATA_MARKERS or is_color_segment(content[start + 4 : end]):
            parts.append(memoryview(content)[start:end])
    raise ValueError(f"The JPEG data has more than {MAX_SEGMENT_COUNT} segments")
