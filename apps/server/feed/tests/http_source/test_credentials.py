import logging
import traceback

import httpx
import pytest
from django.views.debug import ExceptionReporter
from pydantic import SecretStr

from dev.stand_in_feed.api import CLIENT_ID, CLIENT_SECRET, TOKEN_LIFETIME_SECONDS
from dev.stand_in_feed.server import TOKEN_PATH, Fault, Switches
from feed.errors import FeedError
from feed.http_source import create_configured_source
from feed.http_token import ClientCredentials, TokenCache
from feed.tests.http_source.files import list_statuses, read_file


def find_credentials(text, feed_server):
    credentials = [CLIENT_ID, CLIENT_SECRET, *feed_server.api.valid_tokens]
    return [credential for credential in credentials if credential in text]


def test_requests_one_token_for_many_files(source, feed_server):
    read_file(source)
    read_file(source)

    assert list_statuses(feed_server, TOKEN_PATH) == [200]


def test_renews_the_token_before_it_expires(source, feed_server, time_machine):
    time_machine.move_to("2027-01-08T09:00:00+08:00")
    read_file(source)

    time_machine.shift(TOKEN_LIFETIME_SECONDS - 60)
    read_file(source)

    assert list_statuses(feed_server, TOKEN_PATH) == [200, 200]


def test_renews_a_revoked_token(source, feed_server):
    read_file(source)
    feed_server.api.valid_tokens.clear()

    read_file(source)

    assert list_statuses(feed_server) == [200, 401, 304]


def test_renews_the_token_only_once_per_file(source, feed_server):
    feed_server.switches = Switches(fault=Fault.UNAUTHORIZED)

    with pytest.raises(FeedError):
        read_file(source)

    assert list_statuses(feed_server) == [401, 401]


def test_a_wrong_secret_names_the_settings(create_source):
    with pytest.raises(FeedError, match="check FEED_CLIENT_ID and FEED_CLIENT_SECRET"):
        read_file(create_source(client_secret="wrong"))


def test_does_not_retry_a_wrong_secret(create_source, feed_server):
    with pytest.raises(FeedError):
        read_file(create_source(client_secret="wrong"))

    assert list_statuses(feed_server, TOKEN_PATH) == [400]


@pytest.mark.parametrize("fault", Fault)
def test_logs_contain_no_credential(source, feed_server, caplog, fault):
    caplog.set_level(logging.DEBUG)
    feed_server.switches = Switches(fault=fault)

    with pytest.raises(FeedError):
        read_file(source)

    assert caplog.text
    assert find_credentials(caplog.text, feed_server) == []


@pytest.mark.usefixtures("feed_settings")
@pytest.mark.parametrize("fault", Fault)
def test_error_reports_contain_no_credential(feed_server, fault):
    feed_server.switches = Switches(fault=fault)
    with pytest.raises(FeedError) as error:
        read_file(create_configured_source())

    report = ExceptionReporter(None, error.type, error.value, error.tb).get_traceback_html()

    assert find_credentials(report, feed_server) == []


@pytest.mark.parametrize(
    "document",
    [{"access_token": "t0ken"}, {"access_token": "t0ken\n", "expires_in": 60}, ["t0ken"]],
)
def test_an_invalid_token_response_is_not_quoted(document):
    transport = httpx.MockTransport(lambda request: httpx.Response(200, json=document))
    credentials = ClientCredentials("http://feed.test/token", SecretStr("id"), SecretStr("secret"))

    with pytest.raises(FeedError, match="no valid access_token") as error:
        TokenCache(httpx.Client(transport=transport), credentials).get_token()

    assert "t0ken" not in "".join(traceback.format_exception(error.value))
