from datetime import timedelta

import pytest

from tests.support.doodles import (
    PREMIUM_COLOR,
    TRANSFORM,
    build_add,
    build_ai_doodle,
    build_delete,
    build_emoji,
    build_sticker,
    build_stroke,
    build_text,
    build_update,
)

MIXED_SCRIPT_TEXT = "Hi 你好 ₪ 👩‍👩‍👧 مرحبا 123"
PREMIUM_ITEMS = {
    "stroke": build_stroke(color=PREMIUM_COLOR),
    "text": build_text(color=PREMIUM_COLOR),
    "emoji": build_emoji(),
    "sticker": build_sticker(),
    "ai": build_ai_doodle(),
}


@pytest.fixture
async def subscriber_socket(sockets, factory, clock, mia, photo):
    """A guest whose plan ends in one minute."""
    subscriber = await factory.create_user("Ada", is_premium=True, premium_until=clock.now() + timedelta(minutes=1))
    await factory.create_link(photo, mia, guests=[subscriber])
    return await sockets.connect(subscriber, photo)


@pytest.mark.parametrize("color", ["#FFFFFF", "#111111", "#FF7AAE", "#FFD60A", "#64D2FF"])
async def test_a_free_user_draws_in_a_free_color(mia_socket, photo, color):
    assert await mia_socket.submit(build_add(photo, build_stroke(color=color))) == "ack"


async def test_a_free_user_types_emoji_inside_text(mia_socket, photo):
    await mia_socket.add_item(build_add(photo, build_text(MIXED_SCRIPT_TEXT)))

    assert mia_socket.get_items()[0]["data"]["text"] == MIXED_SCRIPT_TEXT


@pytest.mark.parametrize("item_type", PREMIUM_ITEMS)
async def test_a_free_user_cannot_add_a_premium_item(mia_socket, photo, item_type):
    assert await mia_socket.submit(build_add(photo, PREMIUM_ITEMS[item_type])) == "premium_required"


async def test_a_free_user_cannot_change_to_a_premium_color(mia_socket, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text()))

    assert await mia_socket.submit(build_update(item_id, build_text(color=PREMIUM_COLOR))) == "premium_required"


@pytest.mark.parametrize("item_type", ["text", "emoji", "sticker", "ai"])
async def test_a_premium_item_moves_after_the_plan_lapses(subscriber_socket, clock, photo, item_type):
    item_id = await subscriber_socket.add_item(build_add(photo, PREMIUM_ITEMS[item_type]))
    clock.advance(timedelta(minutes=2))

    moved = PREMIUM_ITEMS[item_type] | {"transform": TRANSFORM | {"x": 100}}
    assert await subscriber_socket.submit(build_update(item_id, moved)) == "ack"


async def test_a_premium_item_is_deleted_after_the_plan_lapses(subscriber_socket, clock, photo):
    item_id = await subscriber_socket.add_item(build_add(photo, build_sticker()))
    clock.advance(timedelta(minutes=2))

    assert await subscriber_socket.submit(build_delete(item_id)) == "ack"


async def test_a_sticker_cannot_become_another_after_the_plan_lapses(subscriber_socket, clock, photo):
    item_id = await subscriber_socket.add_item(build_add(photo, build_sticker()))
    clock.advance(timedelta(minutes=2))

    assert await subscriber_socket.submit(build_update(item_id, build_sticker(stickerId="cat"))) == "premium_required"


async def test_a_committed_premium_add_is_acknowledged_again_after_the_plan_lapses(subscriber_socket, clock, photo):
    add = build_add(photo, build_sticker())
    await subscriber_socket.add_item(add)
    clock.advance(timedelta(minutes=2))

    assert await subscriber_socket.submit(add) == "ack"


@pytest.mark.parametrize(
    ("age", "expected_reply"),
    [(timedelta(0), "album_read_only"), (timedelta(days=-(10**7)), "album_read_only"), (timedelta(days=2), "ack")],
)
async def test_a_purged_album_accepts_only_free_edits_made_before_the_purge(
    sockets, factory, clock, mia, age, expected_reply
):
    album = await factory.create_album(mia, originals_purged_at=clock.now() - timedelta(days=1))
    photo = await factory.create_photo(album, mia)
    created_at = int((clock.now().timestamp() - age.total_seconds()) * 1000)

    assert await (await sockets.connect(mia, album)).submit(build_add(photo, createdAt=created_at)) == expected_reply


async def test_a_premium_member_edits_a_purged_album(sockets, factory, clock):
    subscriber = await factory.create_user(is_premium=True)
    album = await factory.create_album(subscriber, originals_purged_at=clock.now() - timedelta(days=1))
    photo = await factory.create_photo(album, subscriber)

    assert await (await sockets.connect(subscriber, album)).submit(build_add(photo)) == "ack"
