"""Adjusts the OpenAPI description that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from regulars.api.idempotency import KEY_HEADER, KEY_PATTERN, KEYED_METHODS
from regulars.schemas.app_versions import UpdateRequiredResponse
from regulars.schemas.base import AlreadySavedResponse, ErrorResponse
from regulars.schemas.chat import MessageEvent
from regulars.schemas.edits import EditConflictResponse
from regulars.schemas.events import GroupEvent, OccurrenceEvent, RsvpChangedEvent
from regulars.schemas.lineups import LineupEvent
from regulars.schemas.location_shares import LocationEvent
from regulars.schemas.media import UploadInput
from regulars.schemas.member_imports import MemberListInput

REFERENCE_PREFIX = "#/components/schemas/"
# Models that no route names: the error bodies, the socket payloads and IMPORT_PREVIEW_BODY.
EXTRA_MODELS: list[type[BaseModel]] = [
    AlreadySavedResponse,
    EditConflictResponse,
    ErrorResponse,
    GroupEvent,
    LineupEvent,
    LocationEvent,
    MemberListInput,
    MessageEvent,
    OccurrenceEvent,
    RsvpChangedEvent,
    UpdateRequiredResponse,
]
# APIFlask cannot declare a body that has two forms.
IMPORT_PREVIEW_PATH = "/api/v1/groups/{group_id}/member-imports/preview"
IMPORT_PREVIEW_BODY = {
    "content": {
        "application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}{MemberListInput.__name__}"}},
        "multipart/form-data": {"schema": {"$ref": f"{REFERENCE_PREFIX}{UploadInput.__name__}"}},
    }
}
ERROR_RESPONSE = {
    "description": "A refusal or a failure",
    "content": {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ErrorResponse"}}},
}
IDEMPOTENCY_KEY_PARAMETER = {
    "name": KEY_HEADER,
    "in": "header",
    "description": "A random value. For a day, a retry with it gets the first successful response.",
    "schema": {"type": "string", "pattern": KEY_PATTERN},
}


def configure_description(app: APIFlask) -> None:
    app.config.update(OPENAPI_VERSION="3.1.0", AUTO_SERVERS=False, AUTO_OPERATION_ID=True)
    app.spec_processor(process_description)


def process_description(generated: object) -> dict[str, Any]:
    description = flatten_schema_names(generated)
    schemas = description["components"]["schemas"]
    del schemas["HTTPError"], schemas["ValidationError"]
    _, extra_schemas = models_json_schema(
        [(model, "serialization") for model in EXTRA_MODELS],
        ref_template=REFERENCE_PREFIX + "{model}",
    )
    schemas.update(extra_schemas["$defs"])
    description["paths"][IMPORT_PREVIEW_PATH]["post"]["requestBody"] = IMPORT_PREVIEW_BODY
    for path_item in description["paths"].values():
        for method, operation in path_item.items():
            if method.upper() in KEYED_METHODS:
                operation.setdefault("parameters", []).append(IDEMPOTENCY_KEY_PARAMETER)
            responses = operation["responses"].items()
            operation["responses"] = {code: body for code, body in responses if code < "400"}
            operation["responses"]["default"] = ERROR_RESPONSE
    return description


def flatten_schema_names(description: object) -> dict[str, Any]:
    """Rename `Parent.Child` to `Child`: APIFlask repeats a nested model under each parent."""
    text = re.sub(rf"(?<={REFERENCE_PREFIX})\w+\.", "", json.dumps(description))
    flattened: dict[str, Any] = json.loads(text)
    schemas = flattened["components"]["schemas"].items()
    flattened["components"]["schemas"] = {name.split(".")[-1]: body for name, body in schemas}
    return flattened
