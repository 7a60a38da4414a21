from gridoodle.errors import ApiError


class PosterNotFoundError(ApiError):
    status_code = 404
    code = "poster_not_found"


class StalePosterRevisionError(ApiError):
    status_code = 409
    code = "stale_poster_revision"


class InvalidPosterSizeError(ApiError):
    status_code = 422
    code = "invalid_poster_size"
