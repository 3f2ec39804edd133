from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.rate_limits import CHAT_LIMIT, limiter
from regulars.schemas.chat import (
    MessageInput,
    MessagePageView,
    MessageQuery,
    MessageView,
    ReactionEvent,
    ReactionInput,
    ReactorListView,
    ReadEvent,
    ReadMarkerInput,
)
from regulars.services.authorization import Permission, authorize_group, authorize_message
from regulars.services.chat import messages, reactions, read_markers
from regulars.services.chat.message_pages import build_message_page

blueprint = APIBlueprint("chat", __name__)


@blueprint.get("/groups/<uuid:group_id>/messages")
@blueprint.auth_required(auth)
@blueprint.input(MessageQuery, location="query")
@blueprint.output(MessagePageView)
def list_messages(group_id: UUID, query_data: MessageQuery) -> MessagePageView:
    return build_message_page(authorize_group(get_user(), group_id, Permission.READ), query_data)


@blueprint.post("/groups/<uuid:group_id>/messages")
@blueprint.auth_required(auth)
@blueprint.input(MessageInput)
@blueprint.output(MessageView, 201)
@limiter.limit(CHAT_LIMIT, key_func=get_user_key)
def send_message(group_id: UUID, json_data: MessageInput) -> MessageView:
    return messages.send_message(authorize_group(get_user(), group_id, Permission.WRITE), json_data)


@blueprint.delete("/messages/<uuid:message_id>")
@blueprint.auth_required(auth)
@blueprint.output(MessageView)
def delete_message(message_id: UUID) -> MessageView:
    return messages.delete_message(authorize_message(get_user(), message_id, Permission.WRITE))


@blueprint.get("/messages/<uuid:message_id>/reactions")
@blueprint.auth_required(auth)
@blueprint.output(ReactorListView)
def list_reactors(message_id: UUID) -> ReactorListView:
    access = authorize_message(get_user(), message_id, Permission.READ)
    return reactions.build_reactor_list(access.message)


@blueprint.put("/messages/<uuid:message_id>/reactions")
@blueprint.auth_required(auth)
@blueprint.input(ReactionInput)
@blueprint.output(ReactionEvent)
@limiter.limit(CHAT_LIMIT, key_func=get_user_key)
def set_reaction(message_id: UUID, json_data: ReactionInput) -> ReactionEvent:
    access = authorize_message(get_user(), message_id, Permission.WRITE)
    return reactions.set_reaction(access, json_data)


@blueprint.put("/groups/<uuid:group_id>/read-marker")
@blueprint.auth_required(auth)
@blueprint.input(ReadMarkerInput)
@blueprint.output(ReadEvent)
def move_read_marker(group_id: UUID, json_data: ReadMarkerInput) -> ReadEvent:
    access = authorize_group(get_user(), group_id, Permission.READ)
    return read_markers.move_read_marker(access, json_data.sequence)
