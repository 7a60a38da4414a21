from tests.support.api import get_album, get_error, join_album


async def remove_member(client, actor, album, member):
    return await client.delete(f"/albums/{album.id}/members/{member.id}", headers=actor.headers)


async def test_removed_member_remains_an_author_of_photos(client, factory, album, mia, jun):
    await factory.create_photo(album, jun)

    response = (await remove_member(client, mia, album, jun)).json()

    assert [member["displayName"] for member in response["members"]] == ["Mia"]
    assert [person["displayName"] for person in response["otherAuthors"]] == ["Jun"]


async def test_repeated_removal_takes_one_sequence_number(client, album, mia, jun):
    await remove_member(client, mia, album, jun)

    assert (await remove_member(client, mia, album, jun)).json()["sequence"] == 1


async def test_removed_member_cannot_rejoin_with_the_old_code_but_others_can(client, album, mia, jun, sam):
    await remove_member(client, mia, album, jun)

    assert get_error(await join_album(client, jun, album.invite_code)) == (404, "invalid_invite")
    assert (await join_album(client, sam, album.invite_code)).status_code == 200


async def test_removed_member_can_be_invited_with_a_new_code(client, album, mia, jun):
    await remove_member(client, mia, album, jun)
    new_code = (await client.post(f"/albums/{album.id}/invite-code", headers=mia.headers)).json()["inviteCode"]

    assert (await join_album(client, jun, new_code)).status_code == 200


async def test_removal_revokes_the_members_doodle_links(client, factory, album, mia, jun, sam):
    photo = await factory.create_photo(album, mia)
    await factory.create_link(photo, jun, guests=[sam])

    await remove_member(client, mia, album, jun)

    assert (await client.get(f"/photos/{photo.id}/doodles", headers=sam.headers)).status_code == 404


async def test_removed_member_who_was_once_a_guest_has_no_access_left(client, factory, album, mia, sam):
    photo = await factory.create_photo(album, mia)
    link = await factory.create_link(photo, mia, guests=[sam])
    await join_album(client, sam, album.invite_code)

    await remove_member(client, mia, album, sam)

    assert (await client.get(f"/photos/{photo.id}/doodles", headers=sam.headers)).status_code == 404
    assert (await client.post("/links/accept", json={"token": link.token}, headers=sam.headers)).status_code == 404


async def test_participant_cannot_remove_another_member(client, album, mia, jun):
    assert get_error(await remove_member(client, jun, album, mia)) == (403, "owner_required")


async def test_member_who_left_can_rejoin(client, album, jun):
    assert (await remove_member(client, jun, album, jun)).json() is None

    assert (await join_album(client, jun, album.invite_code)).status_code == 200


async def test_leaving_owner_transfers_ownership_to_the_earliest_member(client, factory, mia, jun, sam):
    album = await factory.create_album(mia, members=[jun, sam])

    await remove_member(client, mia, album, mia)

    members = (await get_album(client, sam, album))["members"]
    assert [(member["displayName"], member["role"]) for member in members] == [("Jun", "owner"), ("Sam", "participant")]


async def test_album_is_deleted_when_its_last_member_leaves(client, factory, mia, sam):
    album = await factory.create_album(mia)

    await remove_member(client, mia, album, mia)

    assert get_error(await join_album(client, sam, album.invite_code)) == (404, "invalid_invite")


async def test_new_member_takes_the_lowest_free_color(client, album, mia, sam):
    await remove_member(client, mia, album, mia)

    members = (await join_album(client, sam, album.invite_code)).json()["members"]

    assert {member["displayName"]: member["colorIndex"] for member in members} == {"Jun": 1, "Sam": 0}
