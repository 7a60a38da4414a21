from uuid import UUID

from gridoodle.errors import ApiError


class AlbumNotFoundError(ApiError):
    """Also the answer to a non-member, who must not learn that the album exists."""

    status_code = 404
    code = "album_not_found"

    def __init__(self, album_id: UUID) -> None:
        super().__init__(f"No accessible album has id={album_id}")


class AlbumReadOnlyError(ApiError):
    status_code = 403
    code = "album_read_only"


class OwnerRequiredError(ApiError):
    status_code = 403
    code = "owner_required"


class InvalidTitleError(ApiError):
    status_code = 422
    code = "invalid_title"


class InvalidInviteError(ApiError):
    status_code = 404
    code = "invalid_invite"


class TooManyInviteAttemptsError(ApiError):
    status_code = 429
    code = "too_many_invite_attempts"
