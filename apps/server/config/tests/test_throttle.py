import pytest
from django.core.cache import cache

pytestmark = pytest.mark.django_db

RIDER_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


@pytest.fixture(autouse=True)
def reach_limit(db, client, settings, time_machine):
    settings.PUBLIC_REQUESTS_PER_MINUTE = 1
    time_machine.move_to("2027-01-08T10:00:15+08:00", tick=False)
    cache.clear()
    client.get("/health", REMOTE_ADDR=RIDER_ADDRESS)


@pytest.mark.parametrize("path", ["/timetable", "/live", "/delays", "/health"])
def test_request_over_the_limit_is_429(client, path):
    response = client.get(path, REMOTE_ADDR=RIDER_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_response_says_when_to_retry(client):
    response = client.get("/health", REMOTE_ADDR=RIDER_ADDRESS)

    assert response["Retry-After"] == "45"


def test_limit_resets_in_the_next_minute(client, time_machine):
    time_machine.shift(45)

    assert client.get("/health", REMOTE_ADDR=RIDER_ADDRESS).status_code == 200


def test_each_address_has_its_own_limit(client):
    assert client.get("/health", REMOTE_ADDR=OTHER_ADDRESS).status_code == 200


def test_forwarded_address_is_ignored_by_default(client):
    headers = {"X-Forwarded-For": OTHER_ADDRESS}

    assert client.get("/health", REMOTE_ADDR=RIDER_ADDRESS, headers=headers).status_code == 429


def test_address_added_by_the_proxy_is_used_behind_one(client, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    headers = {"X-Forwarded-For": f"{OTHER_ADDRESS}, {RIDER_ADDRESS}"}

    assert client.get("/health", headers=headers).status_code == 429
