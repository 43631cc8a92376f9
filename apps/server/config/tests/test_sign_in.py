from datetime import timedelta

import pytest
from django.contrib.auth.models import User
from django.core.cache import cache
from django.utils import timezone

pytestmark = pytest.mark.django_db

USERNAME = "operator"
PASSWORD = "correct-password"
FAILURE_LIMIT = 5


@pytest.fixture
def staff_user():
    return User.objects.create_user(USERNAME, password=PASSWORD, is_staff=True)


@pytest.fixture
def tokens(client, staff_user):
    return request_tokens(client).json()


def request_tokens(client, password=PASSWORD, username=USERNAME, **options):
    body = {"username": username, "password": password}
    return client.post("/internal/token", body, "application/json", **options)


def submit_admin_form(client, password=PASSWORD):
    return client.post("/admin/login/", {"username": USERNAME, "password": password})


def refresh_token(client, tokens):
    body = {"refresh": tokens["refresh"]}
    return client.post("/internal/token/refresh", body, "application/json")


def list_imports(client, tokens):
    return client.get("/internal/imports", headers={"Authorization": f"Bearer {tokens['access']}"})


def test_migrations_create_no_account():
    assert not User.objects.exists()


class TestTokens:
    def test_access_token_authorizes_a_staff_route(self, client, tokens):
        assert list_imports(client, tokens).status_code == 200

    def test_refreshed_token_authorizes_a_staff_route(self, client, tokens):
        assert list_imports(client, refresh_token(client, tokens).json()).status_code == 200

    @pytest.mark.usefixtures("staff_user")
    def test_wrong_password_is_401(self, client):
        response = request_tokens(client, "wrong-password")

        assert (response.status_code, response.json()["code"]) == (401, "no_active_account")

    def test_account_that_is_not_staff_gets_no_token(self, client):
        User.objects.create_user(USERNAME, password=PASSWORD)

        assert request_tokens(client).status_code == 401

    def test_oversized_username_is_400(self, client):
        assert request_tokens(client, username="a" * 300).status_code == 400

    def test_invalid_token_is_401(self, client):
        response = list_imports(client, {"access": "invalid"})

        assert (response.status_code, response.json()["code"]) == (401, "token_not_valid")

    def test_password_change_revokes_the_access_token(self, client, staff_user, tokens):
        staff_user.set_password("new-password")
        staff_user.save()

        assert list_imports(client, tokens).status_code == 401

    def test_deleted_account_cannot_refresh(self, client, staff_user, tokens):
        staff_user.delete()

        assert refresh_token(client, tokens).status_code == 401


@pytest.mark.usefixtures("staff_user")
class TestLockout:
    def fail_sign_ins(self, client, count=FAILURE_LIMIT, sign_in=request_tokens, **options):
        for _ in range(count):
            sign_in(client, "wrong-password", **options)

    def test_does_not_start_below_the_limit(self, client):
        self.fail_sign_ins(client, FAILURE_LIMIT - 1)

        assert request_tokens(client).status_code == 200

    @pytest.mark.parametrize("failed_sign_in", [request_tokens, submit_admin_form])
    @pytest.mark.parametrize("next_sign_in", [request_tokens, submit_admin_form])
    def test_refuses_the_correct_password(self, client, failed_sign_in, next_sign_in):
        self.fail_sign_ins(client, sign_in=failed_sign_in)

        assert next_sign_in(client).status_code == 429

    def test_counts_the_failures_of_every_username(self, client):
        for index in range(FAILURE_LIMIT):
            request_tokens(client, username=f"user{index}")

        assert request_tokens(client).status_code == 429

    def test_does_not_depend_on_process_memory(self, client):
        self.fail_sign_ins(client)

        cache.clear()

        assert request_tokens(client).status_code == 429

    def test_ends_after_15_minutes(self, client, time_machine):
        self.fail_sign_ins(client)

        time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

        assert request_tokens(client).status_code == 200

    def test_does_not_affect_another_address_behind_the_proxy(self, client, settings):
        settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
        self.fail_sign_ins(client, headers={"X-Forwarded-For": "192.0.2.1"})

        assert request_tokens(client, headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 200

    def test_does_not_affect_the_public_routes(self, client):
        self.fail_sign_ins(client)

        assert client.get("/delays").status_code == 200
