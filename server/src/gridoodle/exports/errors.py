from gridoodle.errors import ApiError


class ExportTooLargeError(ApiError):
    status_code = 422
    code = "export_too_large"
