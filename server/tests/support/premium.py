"""Requests to the subscription, couple profile and badge routes."""

from datetime import datetime
from io import BytesIO

from PIL import Image

from tests.support.responses import get_json


async def post_purchase(user, purchase_token, store="app_store"):
    return await user.post("/subscriptions", json={"store": store, "purchaseToken": purchase_token})


async def get_entitlement(user):
    return get_json(await user.get("/subscriptions/current"))


async def get_premium_status(user):
    entitlement = await get_entitlement(user)
    return entitlement["isPremium"], entitlement["status"]


async def get_days_left(user, clock):
    return (datetime.fromisoformat((await get_entitlement(user))["periodEnd"]) - clock.now).days


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(output, image_format, **options)
    return output.getvalue()


async def put_photo(user, content=None):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return await user.put("/couple/photo", files={"file": file})


async def patch_start_date(user, start_date):
    return await user.patch("/couple", json={"startDate": str(start_date)})


def list_photo_files(settings):
    return list(settings.photo_directory.rglob("*.jpg"))


async def get_badges(user):
    """Returns the badges by code."""
    return {badge["code"]: badge for badge in get_json(await user.get("/badges"))["items"]}
