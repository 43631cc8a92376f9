import pytest
from django.test import Client
from kombu.exceptions import OperationalError as BrokerError
from rest_framework_simplejwt.tokens import AccessToken

from feed.tests.builders import build_feed
from timetable.models import ImportRun
from timetable.tasks import import_feed

pytestmark = pytest.mark.django_db

URL = "/internal/imports"


def create_token_client(user):
    return Client(headers={"Authorization": f"Bearer {AccessToken.for_user(user)}"})


@pytest.fixture
def staff_client(admin_user):
    return create_token_client(admin_user)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_request_without_a_token_is_401(client, method):
    assert client.generic(method, URL).status_code == 401


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_token_of_a_non_staff_user_is_403(django_user_model, method):
    client = create_token_client(django_user_model.objects.create_user("rider"))

    assert client.generic(method, URL).status_code == 403


def test_lists_runs_newest_first(staff_client):
    ImportRun.objects.create(status=ImportRun.Status.SUCCEEDED)
    ImportRun.objects.create(status=ImportRun.Status.FAILED)

    assert [run["status"] for run in staff_client.get(URL).json()] == ["failed", "succeeded"]


def test_starts_an_import(staff_client, configure_feed):
    configure_feed(build_feed())

    response = staff_client.post(URL)

    assert response.status_code == 202
    assert ImportRun.objects.get().status == ImportRun.Status.SUCCEEDED


def test_start_without_a_feed_is_409(staff_client, configure_feed):
    configure_feed(None)

    response = staff_client.post(URL)

    assert (response.status_code, response.json()["code"]) == (409, "feed_not_configured")


@pytest.mark.usefixtures("running_import")
def test_start_during_an_import_is_409(staff_client, configure_feed):
    configure_feed(build_feed())

    response = staff_client.post(URL)

    assert (response.status_code, response.json()["code"]) == (409, "import_in_progress")


def test_start_without_redis_is_503(staff_client, configure_feed, monkeypatch):
    def refuse_connection(**options):
        raise BrokerError("connection refused")

    configure_feed(build_feed())
    monkeypatch.setattr(import_feed, "apply_async", refuse_connection)

    response = staff_client.post(URL)

    assert (response.status_code, response.json()["code"]) == (503, "queue_unavailable")
