from datetime import timedelta

import pytest
from sqlalchemy import event

from tests.support.api import get_error


async def list_albums(client, user, **parameters):
    return (await client.get("/albums", params=parameters, headers=user.headers)).json()


async def test_list_has_only_own_albums_most_recently_edited_first(client, factory, clock, mia, sam):
    for title, idle_day_count in (("Old", 9), ("New", 1), ("Middle", 5)):
        await factory.create_album(mia, title=title, last_edit_at=clock.now() - timedelta(days=idle_day_count))
    await factory.create_album(sam, title="Foreign")

    page = await list_albums(client, mia)

    assert [album["title"] for album in page["items"]] == ["New", "Middle", "Old"]


async def test_pages_cover_albums_with_equal_edit_times_once_each(client, factory, mia):
    album_ids = {str((await factory.create_album(mia)).id) for _ in range(6)}

    pages = [await list_albums(client, mia, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await list_albums(client, mia, limit=2, cursor=cursor))

    assert [len(page["items"]) for page in pages] == [2, 2, 2]
    assert {album["id"] for page in pages for album in page["items"]} == album_ids


@pytest.mark.parametrize("album_count", [1, 12])
async def test_a_page_takes_five_queries(client, factory, context, mia, jun, sam, album_count):
    for _ in range(album_count):
        photo = await factory.create_photo(await factory.create_album(mia, members=[jun]), jun)
        await factory.create_doodle(photo, sam)
    statements = []
    event.listen(
        context.engine.sync_engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2])
    )

    await list_albums(client, mia)

    # The AI worker polls on the same engine.
    assert len([statement for statement in statements if "ai_jobs" not in statement]) == 5


@pytest.mark.parametrize("parameters", [{"cursor": "not-a-cursor"}, {"cursor": "é"}, {"limit": 0}, {"limit": 101}])
async def test_invalid_paging_parameter_is_refused(client, mia, parameters):
    assert get_error(await client.get("/albums", params=parameters, headers=mia.headers)) == (422, "invalid_request")
