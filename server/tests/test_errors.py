async def test_health_needs_no_token(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "Not Found"})
