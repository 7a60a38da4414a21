from gridoodle.errors import ApiError


class InvalidLinkError(ApiError):
    status_code = 404
    code = "invalid_link"

    def __init__(self) -> None:
        super().__init__("No active doodle link has this token")
