from gridoodle.errors import ApiError


class ForeignDoodleError(ApiError):
    status_code = 403
    code = "foreign_doodle"


class DoodleNotFoundError(ApiError):
    status_code = 404
    code = "doodle_not_found"


class DoodleTypeChangedError(ApiError):
    status_code = 422
    code = "doodle_type_changed"


class TooManyDoodlesError(ApiError):
    status_code = 409
    code = "too_many_doodles"


class WriteUnavailableError(ApiError):
    """The only failure after which the client sends the same operation again."""

    status_code = 503
    code = "temporarily_unavailable"
