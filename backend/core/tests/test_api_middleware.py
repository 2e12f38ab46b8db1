def test_api_redirects_plain_http(api_client, settings):
    settings.SECURE_SSL_REDIRECT = True

    response = api_client.get("/api/v1/tabs")

    assert (response.status_code, response["Location"]) == (301, "https://testserver/api/v1/tabs")


def test_api_refuses_an_unknown_host(api_client, settings):
    settings.ALLOWED_HOSTS = ["crew.example.com"]

    assert api_client.get("/api/v1/tabs", headers={"host": "other.example.com"}).status_code == 400


def test_api_response_has_the_security_headers(api_client):
    response = api_client.get("/api/v1/tabs", secure=True)

    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Strict-Transport-Security"].startswith("max-age=31536000")


def test_api_skips_the_session_middleware(api_client):
    assert not hasattr(api_client.get("/api/v1/tabs").wsgi_request, "session")
