from gridoodle.errors import ApiError


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"


class TokenExpiredError(ApiError):
    status_code = 401
    code = "token_expired"


class InvalidRefreshTokenError(ApiError):
    status_code = 401
    code = "invalid_refresh_token"


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"


class SignInFailedError(ApiError):
    status_code = 401
    code = "sign_in_failed"


class GoogleUnavailableError(ApiError):
    status_code = 503
    code = "google_unavailable"
