async def test_unknown_path_has_the_error_format(anonymous_client):
    assert (await anonymous_client.get("/unknown")).json()["code"] == "not_found"


async def test_validation_error_names_the_field_without_its_value(anonymous_client):
    response = await anonymous_client.post("/auth/verify", json={"email": "private", "code": "1"})

    assert "body.email" in response.json()["message"]
    assert "private" not in response.text


async def test_oversized_json_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "x" * 9 * 2**20})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
