from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from regulars.api.authentication import auth, get_user
from regulars.api.csv_exports import stream_csv_export
from regulars.models import User
from regulars.schemas.balances import (
    AdjustmentInput,
    BalanceListView,
    BalanceView,
    ClaimConfirmationInput,
    CorrectionInput,
    PaymentClaimInput,
    PaymentInput,
)
from regulars.schemas.base import PageQuery
from regulars.schemas.csv_exports import CsvExportQuery, CsvExportView
from regulars.services.authorization import GroupAccess, Permission, authorize_group
from regulars.services.costs import balance_export, claims, payments, reminders
from regulars.services.costs.balance_views import build_balance, build_balance_list
from regulars.services.costs.ledger import load_balance_holder

blueprint = APIBlueprint("balances", __name__)

BALANCE_PATH = "/groups/<uuid:group_id>/balances/<uuid:user_id>"


def authorize_balance_write(group_id: UUID, user_id: UUID) -> tuple[GroupAccess, User]:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return access, load_balance_holder(group_id, user_id)


@blueprint.get("/groups/<uuid:group_id>/balance")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(BalanceView)
def get_own_balance(group_id: UUID, query_data: PageQuery) -> BalanceView:
    access = authorize_group(get_user(), group_id, Permission.READ)
    return build_balance(access, access.user, query_data.cursor)


@blueprint.put("/groups/<uuid:group_id>/balance/claim")
@blueprint.auth_required(auth)
@blueprint.input(PaymentClaimInput)
@blueprint.output(BalanceView)
def claim_payment(group_id: UUID, json_data: PaymentClaimInput) -> BalanceView:
    # A read-only member can still owe money.
    access = authorize_group(get_user(), group_id, Permission.READ, lock=True)
    claims.claim_payment(access, json_data.amount_minor)
    return build_balance(access, access.user)


@blueprint.delete("/groups/<uuid:group_id>/balance/claim")
@blueprint.auth_required(auth)
@blueprint.output(BalanceView)
def withdraw_claim(group_id: UUID) -> BalanceView:
    access = authorize_group(get_user(), group_id, Permission.READ, lock=True)
    claims.withdraw_claim(access)
    return build_balance(access, access.user)


@blueprint.get("/groups/<uuid:group_id>/balances")
@blueprint.auth_required(auth)
@blueprint.output(BalanceListView)
def list_balances(group_id: UUID) -> BalanceListView:
    return build_balance_list(authorize_group(get_user(), group_id, Permission.ADMIN_READ))


@blueprint.get(BALANCE_PATH)
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(BalanceView)
def get_balance(group_id: UUID, user_id: UUID, query_data: PageQuery) -> BalanceView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return build_balance(access, load_balance_holder(group_id, user_id), query_data.cursor)


@blueprint.post(f"{BALANCE_PATH}/payments")
@blueprint.auth_required(auth)
@blueprint.input(PaymentInput)
@blueprint.output(BalanceView, 201)
def record_payment(group_id: UUID, user_id: UUID, json_data: PaymentInput) -> BalanceView:
    access, user = authorize_balance_write(group_id, user_id)
    payments.record_payment(access, user_id, json_data)
    return build_balance(access, user)


@blueprint.post(f"{BALANCE_PATH}/payments/<uuid:payment_id>/corrections")
@blueprint.auth_required(auth)
@blueprint.input(CorrectionInput)
@blueprint.output(BalanceView)
def correct_payment(
    group_id: UUID, user_id: UUID, payment_id: UUID, json_data: CorrectionInput
) -> BalanceView:
    access, user = authorize_balance_write(group_id, user_id)
    payments.correct_payment(access, user_id, payment_id, json_data)
    return build_balance(access, user)


@blueprint.post(f"{BALANCE_PATH}/adjustments")
@blueprint.auth_required(auth)
@blueprint.input(AdjustmentInput)
@blueprint.output(BalanceView, 201)
def record_adjustment(group_id: UUID, user_id: UUID, json_data: AdjustmentInput) -> BalanceView:
    access, user = authorize_balance_write(group_id, user_id)
    payments.record_adjustment(access, user_id, json_data)
    return build_balance(access, user)


@blueprint.post(f"{BALANCE_PATH}/claims/<uuid:claim_id>/confirm")
@blueprint.auth_required(auth)
@blueprint.input(ClaimConfirmationInput)
@blueprint.output(BalanceView)
def confirm_claim(
    group_id: UUID, user_id: UUID, claim_id: UUID, json_data: ClaimConfirmationInput
) -> BalanceView:
    access, user = authorize_balance_write(group_id, user_id)
    claims.confirm_claim(access, user_id, claim_id, json_data.amount_minor)
    return build_balance(access, user)


@blueprint.post(f"{BALANCE_PATH}/claims/<uuid:claim_id>/reject")
@blueprint.auth_required(auth)
@blueprint.output(BalanceView)
def reject_claim(group_id: UUID, user_id: UUID, claim_id: UUID) -> BalanceView:
    access, user = authorize_balance_write(group_id, user_id)
    claims.reject_claim(access, user_id, claim_id)
    return build_balance(access, user)


@blueprint.post("/groups/<uuid:group_id>/payment-reminders")
@blueprint.auth_required(auth)
@blueprint.output(BalanceListView)
def send_payment_reminder(group_id: UUID) -> BalanceListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    reminders.send_payment_reminder(access)
    return build_balance_list(access)


@blueprint.get("/groups/<uuid:group_id>/balance-export")
@blueprint.auth_required(auth)
@blueprint.input(CsvExportQuery, location="query")
@blueprint.output(CsvExportView)
def export_balances(group_id: UUID, query_data: CsvExportQuery) -> Response:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return stream_csv_export(balance_export.export_balances(access.group), query_data.delimiter)
