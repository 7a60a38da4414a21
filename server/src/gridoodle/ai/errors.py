from gridoodle.errors import ApiError


class AiLimitReachedError(ApiError):
    status_code = 403
    code = "ai_limit_reached"


class AiJobNotFoundError(ApiError):
    status_code = 404
    code = "ai_job_not_found"
