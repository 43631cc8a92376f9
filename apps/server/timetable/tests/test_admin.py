import pytest
from django.apps import apps
from django.contrib import admin
from django.contrib.admin.utils import quote
from django.urls import reverse

from feed.tests.builders import build_feed
from timetable.importing import import_timetable
from timetable.models import BookingSite, Snapshot, Station, StationPair, TrainType
from timetable.tests.snapshots import find_rows, get_row, read_published_body

MODELS = list(filter(admin.site.is_registered, apps.get_app_config("timetable").get_models()))
PAIR_FORM = {"tra_station": "TRA-1000", "hsr_station": "HSR-1000", "walk_minutes": 9}
BOOKING_FORM = {"url_zh": "https://example.com/zh", "url_en": "https://example.com/en"}


@pytest.fixture(autouse=True)
def import_small_feed(db):
    import_timetable(build_feed())


@pytest.fixture
def pair_id():
    return StationPair.objects.get(tra_station="TRA-1000").pk


def get_admin_url(model, action, *primary_keys):
    view_name = f"admin:timetable_{model.__name__.lower()}_{action}"
    return reverse(view_name, args=[quote(primary_key) for primary_key in primary_keys])


@pytest.mark.parametrize("model", MODELS)
def test_list_page_opens_with_a_search_term(admin_client, model):
    assert admin_client.get(get_admin_url(model, "changelist"), {"q": "1000"}).status_code == 200


@pytest.mark.parametrize("model", MODELS)
def test_detail_page_opens(admin_client, model):
    url = get_admin_url(model, "change", model.objects.first().pk)

    assert admin_client.get(url).status_code == 200


@pytest.mark.parametrize("action", ["change", "delete"])
def test_imported_rows_are_read_only(admin_client, action):
    assert admin_client.post(get_admin_url(Station, action, "TRA-1000")).status_code == 403


def test_editing_a_pair_publishes_it(admin_client, pair_id):
    admin_client.post(get_admin_url(StationPair, "change", pair_id), PAIR_FORM)

    assert get_row(read_published_body()["stationPairs"], traId="TRA-1000")["walkMinutes"] == 9


def test_deleting_a_pair_publishes_without_it(admin_client, pair_id):
    admin_client.post(get_admin_url(StationPair, "delete", pair_id), {"post": "yes"})

    assert find_rows(read_published_body()["stationPairs"], traId="TRA-1000") == []


def test_deleting_selected_pairs_publishes_without_them(admin_client, pair_id):
    form = {"action": "delete_selected", "_selected_action": [pair_id], "post": "yes"}

    admin_client.post(get_admin_url(StationPair, "changelist"), form)

    assert find_rows(read_published_body()["stationPairs"], traId="TRA-1000") == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("walk_minutes", 0),
        ("walk_minutes", 61),
        ("tra_station", "HSR-1070"),
        ("hsr_station", "TRA-1210"),
        ("hsr_station", "HSR-0990"),
    ],
)
def test_refuses_an_invalid_pair(admin_client, pair_id, field_name, value):
    url = get_admin_url(StationPair, "change", pair_id)

    response = admin_client.post(url, PAIR_FORM | {field_name: value})

    assert list(response.context["adminform"].errors) == [field_name]
    assert Snapshot.objects.count() == 1


def test_editing_a_booking_url_publishes_it(admin_client):
    admin_client.post(get_admin_url(BookingSite, "change", "TRA"), BOOKING_FORM)

    operator = get_row(read_published_body()["operators"], id="TRA")
    assert operator["bookingUrlEn"] == "https://example.com/en"


@pytest.mark.parametrize("url", ["http://example.com", "not a url", ""])
def test_refuses_a_booking_url_that_is_not_https(admin_client, url):
    form = BOOKING_FORM | {"url_en": url}

    response = admin_client.post(get_admin_url(BookingSite, "change", "TRA"), form)

    assert list(response.context["adminform"].errors) == ["url_en"]


def test_booking_site_cannot_be_deleted(admin_client):
    assert admin_client.post(get_admin_url(BookingSite, "delete", "TRA")).status_code == 403


def test_editing_a_train_type_publishes_it(admin_client):
    form = {"name_zh": "普悠瑪", "category": "express", "accepts_ic_card": "on"}

    admin_client.post(get_admin_url(TrainType, "change", "Puyuma"), form)

    assert get_row(read_published_body()["trainTypes"], id="Puyuma")["acceptsIcCard"] is True
