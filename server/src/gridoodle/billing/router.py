from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.billing import service
from gridoodle.billing.schemas import BillingStatus, PurchaseRequest
from gridoodle.dependencies import Context, Now, Session
from gridoodle.users.service import get_signed_in_user

router = APIRouter(tags=["billing"])


@router.get("/billing/status")
async def get_billing_status(user: CurrentUser, session: Session, now: Now) -> BillingStatus:
    return await service.build_billing_status(session, user, now)


@router.post("/billing/purchases")
async def submit_purchase(
    body: PurchaseRequest, user_id: CurrentUserId, context: Context, session: Session, now: Now
) -> BillingStatus:
    # Verify before the first query, so that no connection is held during the vendor's call.
    purchase = await context.backends.purchase_verifier.verify_receipt(body.receipt)
    user = await get_signed_in_user(session, user_id)
    await service.apply_purchase(session, user, purchase, now)
    return await service.build_billing_status(session, user, now)
