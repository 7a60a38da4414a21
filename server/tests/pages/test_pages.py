import pytest

CALLBACK_URL = "/auth/google/callback?code=4%2Fabc&state=xyz&redirect_uri=other"
IPHONE = {"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 19_0 like Mac OS X)"}
ANDROID = {"User-Agent": "Mozilla/5.0 (Linux; Android 16; K) AppleWebKit/537.36"}


@pytest.fixture
def settings(settings):
    values = {
        "apple_app_id": "TEAM123456.com.example.gridoodle",
        "android_package_name": "com.example.gridoodle",
        "android_certificate_fingerprints": ["AA:BB"],
        "support_email": "help@example.com",
    }
    return settings.model_copy(update=values)


async def test_invite_page_shows_the_code_and_opens_the_app(client):
    response = await client.get("/join/k7qm2xwd")

    assert "K7QM 2XWD" in response.text
    assert 'href="gridoodle://join/K7QM2XWD">Open in Gridoodle' in response.text


async def test_invite_page_is_the_same_whether_or_not_the_album_exists(client, factory, mia):
    page_before = (await client.get("/join/K7QM2XWD")).text

    await factory.create_photo(await factory.create_album(mia, invite_code="K7QM2XWD"), mia)

    assert (await client.get("/join/K7QM2XWD")).text == page_before


async def test_doodle_link_page_opens_the_app(client):
    assert f'href="gridoodle://d/{"a1" * 16}"' in (await client.get(f"/d/{'a1' * 16}")).text


@pytest.mark.parametrize("path", ["/join/K7QM2XWD", f"/d/{'a1' * 16}", "/delete-account", CALLBACK_URL])
async def test_page_is_not_indexed_and_sends_no_referrer(client, path):
    headers = (await client.get(path)).headers

    assert (headers["X-Robots-Tag"], headers["Referrer-Policy"]) == ("noindex", "no-referrer")


@pytest.mark.parametrize("path", ['/join/"><marquee>', '/d/"><marquee>'])
async def test_malformed_link_gets_a_page_that_does_not_echo_it(client, path):
    response = await client.get(path)

    assert (response.status_code, "looks incomplete" in response.text, "marquee" in response.text) == (404, True, False)


async def test_account_deletion_page_names_the_support_address(client):
    assert 'href="mailto:help@example.com"' in (await client.get("/delete-account")).text


async def test_callback_forwards_code_and_state_to_the_fixed_url_on_ios(client):
    response = await client.get(CALLBACK_URL, headers=IPHONE)

    assert response.status_code == 302
    assert response.headers["Location"] == "gridoodle://auth/google/callback?code=4%2Fabc&state=xyz"


async def test_callback_forwards_a_refusal_on_ios(client):
    response = await client.get("/auth/google/callback?error=access_denied&state=xyz", headers=IPHONE)

    assert response.headers["Location"] == "gridoodle://auth/google/callback?error=access_denied&state=xyz"


async def test_callback_on_android_offers_only_an_intent_for_our_package(client):
    response = await client.get(CALLBACK_URL, headers=ANDROID)

    assert (response.status_code, "gridoodle://" in response.text) == (200, False)
    assert "?code=4%2Fabc&amp;state=xyz#Intent;scheme=https;package=com.example.gridoodle;end" in response.text


async def test_callback_parameters_cannot_alter_the_page_or_the_intent(client):
    parameters = {"state": '"><marquee>#Intent;package=other;end'}

    page = (await client.get("/auth/google/callback", params=parameters, headers=ANDROID)).text

    assert ("<marquee>" in page, page.count("#Intent")) == (False, 1)


async def test_apple_association_covers_both_kinds_of_link(client):
    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.example.gridoodle"], "components": [{"/": "/join/*"}, {"/": "/d/*"}]}
    ]


async def test_android_association_names_the_package_and_certificate(client):
    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement == {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": "com.example.gridoodle",
            "sha256_cert_fingerprints": ["AA:BB"],
        },
    }
