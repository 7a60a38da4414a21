from uuid import UUID

from gridoodle.errors import ApiError


class PhotoNotFoundError(ApiError):
    status_code = 404
    code = "photo_not_found"

    def __init__(self, photo_id: UUID) -> None:
        super().__init__(f"No accessible photo has id={photo_id}")


class ForeignPhotoError(ApiError):
    status_code = 403
    code = "foreign_photo"


class AlbumFullError(ApiError):
    status_code = 409
    code = "album_full"


class CellOutOfRangeError(ApiError):
    status_code = 409
    code = "cell_out_of_range"


class OriginalsPurgedError(ApiError):
    status_code = 409
    code = "originals_purged"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"


class UnsupportedImageError(ApiError):
    status_code = 415
    code = "unsupported_image"


class CorruptImageError(ApiError):
    status_code = 422
    code = "corrupt_image"
