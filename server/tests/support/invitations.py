from tests.support.responses import get_json


async def create_invitation_code(inviter):
    return get_json(await inviter.post("/invitations"))["code"]


async def post_open(joiner, code):
    return await joiner.post(f"/invitations/{code}/open")


async def post_accept(joiner, code):
    return await joiner.post(f"/invitations/{code}/accept")
