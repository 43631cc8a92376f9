import pytest
from django.core.cache import cache
from rest_framework.throttling import AnonRateThrottle

pytestmark = pytest.mark.django_db

RIDER_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


@pytest.fixture(autouse=True)
def reach_limit(db, client, monkeypatch):
    monkeypatch.setitem(AnonRateThrottle.THROTTLE_RATES, "anon", "1/minute")
    cache.clear()
    client.get("/health", REMOTE_ADDR=RIDER_ADDRESS)


@pytest.mark.parametrize("path", ["/timetable", "/live", "/delays", "/health"])
def test_request_over_the_limit_is_429(client, path):
    response = client.get(path, REMOTE_ADDR=RIDER_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_response_says_when_to_retry(client):
    response = client.get("/health", REMOTE_ADDR=RIDER_ADDRESS)

    assert 0 < int(response["Retry-After"]) <= 60


def test_each_address_has_its_own_limit(client):
    assert client.get("/health", REMOTE_ADDR=OTHER_ADDRESS).status_code == 200


def test_forwarded_address_is_ignored_by_default(client):
    headers = {"X-Forwarded-For": OTHER_ADDRESS}

    assert client.get("/health", REMOTE_ADDR=RIDER_ADDRESS, headers=headers).status_code == 429


def test_address_added_by_the_proxy_is_used_behind_one(client, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    headers = {"X-Forwarded-For": f"{OTHER_ADDRESS}, {RIDER_ADDRESS}"}

    assert client.get("/health", headers=headers).status_code == 429
