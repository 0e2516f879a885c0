from twosay.auth.caller import Caller
from twosay.badges.evaluation import schedule_daily_badge_evaluation
from twosay.badges.service import list_unseen_badges
from twosay.context import Context
from twosay.couples.schemas import CoupleSummary
from twosay.home.daily_summary import load_daily_summary
from twosay.home.schemas import Home, LinkStatus
from twosay.invitations.schemas import InvitationDetails, InvitationState
from twosay.invitations.service import find_invitation
from twosay.quiz_sessions.listing import list_your_turn_sessions
from twosay.users.service import build_me

YOUR_TURN_PREVIEW_COUNT = 2


async def load_home(context: Context, caller: Caller) -> Home:
    couple = caller.couple
    if couple:
        schedule_daily_badge_evaluation(context, couple)
    invitation = None if couple else await find_invitation(context, caller.user)
    your_turn_sessions = await list_your_turn_sessions(context, caller)
    return Home(
        me=build_me(caller),
        link_status=_get_link_status(caller, invitation),
        couple=_build_couple_summary(caller),
        invitation=invitation,
        your_turn_count=len(your_turn_sessions),
        your_turn_sessions=your_turn_sessions[:YOUR_TURN_PREVIEW_COUNT],
        daily=await load_daily_summary(context, couple, caller.user.id) if couple else None,
        unseen_badges=await list_unseen_badges(context, caller),
        has_couple_photo=bool(couple and couple.photo_id),
    )


def _build_couple_summary(caller: Caller) -> CoupleSummary | None:
    if caller.couple is None:
        return None
    return CoupleSummary(id=caller.couple.id, partner_name=caller.require_partner().display_name)


def _get_link_status(caller: Caller, invitation: InvitationDetails | None) -> LinkStatus:
    if caller.couple:
        return LinkStatus.LINKED
    if invitation and invitation.state is not InvitationState.EXPIRED:
        return LinkStatus.WAITING
    return LinkStatus.NOT_LINKED
