from apiflask import APIBlueprint, EmptySchema
from flask import Response, jsonify

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.api.responses import NO_REVALIDATION_HEADERS
from regulars.rate_limits import EXPORT_LIMIT, limiter
from regulars.schemas.account_export import AccountExport
from regulars.services.personal_data import account_deletion, account_export

blueprint = APIBlueprint("account_data", __name__)


@blueprint.get("/me/export")
@blueprint.auth_required(auth)
@blueprint.output(AccountExport)
@limiter.limit(EXPORT_LIMIT, key_func=get_user_key)
def export_account() -> Response:
    response = jsonify(account_export.build_account_export(get_user()))
    response.headers.update(NO_REVALIDATION_HEADERS)
    return response


@blueprint.delete("/me")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def delete_account() -> str:
    account_deletion.delete_account(get_user())
    return ""
