"""Announcements. An announcement has the id of its message."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.rate_limits import limit_broadcasts
from regulars.schemas.announcements import (
    AnnouncementInput,
    ReceiptPageView,
    ReceiptQuery,
    ResendView,
)
from regulars.schemas.chat import MessageView
from regulars.services.authorization import Permission, authorize_group, authorize_message
from regulars.services.chat import announcement_receipts, announcements

blueprint = APIBlueprint("announcements", __name__)


@blueprint.post("/groups/<uuid:group_id>/announcements")
@blueprint.auth_required(auth)
@blueprint.input(AnnouncementInput)
@blueprint.output(MessageView, 201)
@limit_broadcasts(key_func=get_user_key)
def send_announcement(group_id: UUID, json_data: AnnouncementInput) -> MessageView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return announcements.send_announcement(access, json_data)


@blueprint.put("/announcements/<uuid:announcement_id>/receipt")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def mark_seen(announcement_id: UUID) -> str:
    announcement_receipts.mark_seen(authorize_message(get_user(), announcement_id, Permission.READ))
    return ""


@blueprint.get("/announcements/<uuid:announcement_id>/receipts")
@blueprint.auth_required(auth)
@blueprint.input(ReceiptQuery, location="query")
@blueprint.output(ReceiptPageView)
def list_receipts(announcement_id: UUID, query_data: ReceiptQuery) -> ReceiptPageView:
    access = authorize_message(get_user(), announcement_id, Permission.ADMIN_READ)
    return announcement_receipts.build_receipt_page(access, query_data)


@blueprint.post("/announcements/<uuid:announcement_id>/resend")
@blueprint.auth_required(auth)
@blueprint.output(ResendView)
def resend_announcement(announcement_id: UUID) -> ResendView:
    access = authorize_message(get_user(), announcement_id, Permission.ADMIN_WRITE, lock=True)
    return announcements.resend_announcement(access)


@blueprint.delete("/announcements/<uuid:announcement_id>/pin")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def unpin_announcement(announcement_id: UUID) -> str:
    access = authorize_message(get_user(), announcement_id, Permission.ADMIN_WRITE, lock=True)
    announcements.unpin_announcement(access)
    return ""
