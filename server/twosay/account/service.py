from base64 import b64encode

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, delete, select

from twosay.account.export_queries import EXPORT_QUERIES
from twosay.account.schemas import AccountExport, Record
from twosay.auth.auth_sessions import revoke_auth_sessions
from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couple_profile.service import read_photo
from twosay.couples.service import lock_couple_if_exists, unlink_couple
from twosay.models.auth import SignInCode
from twosay.models.couple import Couple
from twosay.models.user import User
from twosay.users.service import build_me


async def export_account(context: Context, caller: Caller) -> AccountExport:
    lists = {
        name: await _load_records(context, caller, query) for name, query in EXPORT_QUERIES.items()
    }
    return AccountExport(
        exported_at=context.now,
        account=build_me(caller).model_dump(),
        couple=await _export_couple(context, caller),
        **lists,
    )


async def delete_account(context: Context, user: User, couple: Couple | None) -> None:
    """Every other row of the user cascades from `users` or `couples`."""
    # The writers' lock order is the couple, the user, then the rows that cascade.
    if couple:
        await lock_couple_if_exists(context, couple)
    await context.db_session.execute(select(User.id).where(User.id == user.id).with_for_update())
    if couple:
        await unlink_couple(context, couple)
    await revoke_auth_sessions(context, user.id)
    await context.db_session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await context.db_session.execute(delete(User).where(User.id == user.id))


async def _load_records(context: Context, caller: Caller, query: Executable) -> list[Record]:
    parameters = {
        "user_id": caller.user.id,
        "couple_id": caller.couple.id if caller.couple else None,
        "language": caller.user.language.value,
    }
    result = await context.db_session.execute(query, parameters)
    keys = list(map(to_camel, result.keys()))
    return [dict(zip(keys, row, strict=True)) for row in result]


async def _export_couple(context: Context, caller: Caller) -> Record | None:
    couple = caller.couple
    if couple is None:
        return None
    photo = await read_photo(context, couple)
    return {
        "partnerName": caller.require_partner().display_name,
        "linkedAt": couple.created_at,
        "timeZone": couple.time_zone,
        "startDate": couple.start_date,
        "photoJpegBase64": b64encode(photo).decode() if photo else None,
    }
