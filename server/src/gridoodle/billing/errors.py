from gridoodle.errors import ApiError


class PurchasesUnavailableError(ApiError):
    status_code = 403
    code = "purchases_unavailable"


class PurchaseRefusedError(ApiError):
    status_code = 402
    code = "purchase_refused"


class ReceiptAlreadyUsedError(ApiError):
    status_code = 409
    code = "receipt_already_used"


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"
