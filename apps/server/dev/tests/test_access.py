import pytest
from django.contrib.auth.models import User
from django.core.management import call_command

from dev.management.commands.create_test_admin import PASSWORD, USERNAME

pytestmark = pytest.mark.django_db

PHONE_ADDRESS = "192.168.1.20"
PREVIEW_HEADERS = {"Origin": "http://localhost:8081"}


@pytest.mark.parametrize(
    "path", ["/admin", "/admin/login/", "/internal/imports", "/internal/token"]
)
def test_a_phone_cannot_reach_a_staff_route(client, path):
    response = client.get(path, REMOTE_ADDR=PHONE_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (403, "loopback_only")


def test_a_forwarding_header_does_not_open_a_staff_route(client):
    headers = {"X-Forwarded-For": "127.0.0.1"}

    response = client.get("/admin/login/", headers=headers, REMOTE_ADDR=PHONE_ADDRESS)

    assert response.status_code == 403


def test_an_unknown_address_cannot_reach_a_staff_route(client):
    assert client.get("/admin/login/", REMOTE_ADDR="").status_code == 403


@pytest.mark.parametrize("address", ["127.0.0.1", "::1", "::ffff:127.0.0.1"])
def test_loopback_reaches_a_staff_route(client, address):
    assert client.get("/admin/login/", REMOTE_ADDR=address).status_code == 200


def test_a_phone_reaches_a_public_route(client):
    response = client.get(
        "/delays", headers={"Host": "192.168.1.10:8000"}, REMOTE_ADDR=PHONE_ADDRESS
    )

    assert response.status_code == 200


def test_the_browser_preview_may_read_a_public_route(client):
    response = client.get("/delays", headers=PREVIEW_HEADERS)

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_no_web_page_may_read_a_staff_route(client):
    response = client.get("/internal/imports", headers=PREVIEW_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_no_account_exists_by_default():
    assert not User.objects.exists()


def test_the_test_admin_can_sign_in(client):
    call_command("create_test_admin")

    client.post("/admin/login/", {"username": USERNAME, "password": PASSWORD})

    assert client.get("/admin/").status_code == 200


def test_creating_the_test_admin_again_resets_its_password():
    User.objects.create_user(USERNAME, password="forgotten")

    call_command("create_test_admin")

    assert User.objects.get().check_password(PASSWORD)
