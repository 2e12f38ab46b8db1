from accounts.tests.factories import DeviceTokenFactory


def test_put_push_token_stores_it_on_the_calling_device_only(user, api_client):
    DeviceTokenFactory(user=user)

    response = api_client.put("/api/v1/push-token", {"pushToken": "installation-1"})

    assert response.status_code == 204
    assert sorted(user.devices.values_list("push_token", flat=True)) == ["", "installation-1"]
