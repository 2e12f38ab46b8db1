def test_collection_is_kept_out_of_http_caches(api_client):
    response = api_client.get("/api/v1/documents")

    assert response["Cache-Control"] == "private, no-store"


def test_uncached_collection_answers_304_to_its_etag(api_client):
    etag = api_client.get("/api/v1/documents")["ETag"]

    response = api_client.get("/api/v1/documents", headers={"If-None-Match": etag})

    assert response.status_code == 304
