"""Polls. A poll has the id of its message."""

from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.rate_limits import CHAT_LIMIT, limit_broadcasts, limiter
from regulars.schemas.chat import ChatUserPageView, MessageView, VoterQuery
from regulars.schemas.polls import PollEvent, PollInput, VoteInput
from regulars.services.authorization import Permission, authorize_group, authorize_message
from regulars.services.chat import polls, votes

blueprint = APIBlueprint("polls", __name__)


@blueprint.post("/groups/<uuid:group_id>/polls")
@blueprint.auth_required(auth)
@blueprint.input(PollInput)
@blueprint.output(MessageView, 201)
@limit_broadcasts(key_func=get_user_key)
def create_poll(group_id: UUID, json_data: PollInput) -> MessageView:
    return polls.create_poll(authorize_group(get_user(), group_id, Permission.WRITE), json_data)


@blueprint.put("/polls/<uuid:poll_id>/vote")
@blueprint.auth_required(auth)
@blueprint.input(VoteInput)
@blueprint.output(PollEvent)
@limiter.limit(CHAT_LIMIT, key_func=get_user_key)
def set_vote(poll_id: UUID, json_data: VoteInput) -> PollEvent:
    return votes.set_vote(authorize_message(get_user(), poll_id, Permission.WRITE), json_data)


@blueprint.get("/polls/<uuid:poll_id>/voters")
@blueprint.auth_required(auth)
@blueprint.input(VoterQuery, location="query")
@blueprint.output(ChatUserPageView)
def list_voters(poll_id: UUID, query_data: VoterQuery) -> ChatUserPageView:
    access = authorize_message(get_user(), poll_id, Permission.READ)
    return votes.build_voter_page(access.message, query_data)


@blueprint.post("/polls/<uuid:poll_id>/close")
@blueprint.auth_required(auth)
@blueprint.output(PollEvent)
def close_poll(poll_id: UUID) -> PollEvent:
    return polls.close_poll(authorize_message(get_user(), poll_id, Permission.WRITE))
