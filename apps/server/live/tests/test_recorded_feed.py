from collections import defaultdict
from datetime import date

import pytest
from django.utils import timezone

from live.tests.snapshot_board import list_served_arrivals, list_snapshot_arrivals
from timetable.snapshot.publishing import publish_snapshot

pytestmark = [pytest.mark.reference, pytest.mark.usefixtures("recorded_timetable")]

RECORDED_DATE = date(2027, 1, 6)


def test_taipei_lists_the_trains_due_after_midnight(get_json, set_clock):
    set_clock("23:50", RECORDED_DATE)

    arrivals = get_json("/live", stationId="TRA-1000")["arrivals"]

    numbers = [row["trainNumber"] for row in arrivals if row["scheduledAt"] >= "2027-01-07"]
    assert numbers == ["152", "4041", "447"]


@pytest.mark.parametrize(
    ("station_id", "northern_terminus_id", "southern_terminus_id"),
    [
        pytest.param("TRA-1210", "TRA-0900", "TRA-5050", id="Hsinchu: Keelung, Chaozhou"),
        pytest.param("TRA-3300", "TRA-0930", "TRA-5050", id="Taichung: Qidu, Chaozhou"),
        pytest.param("TRA-7360", "TRA-1040", "TRA-7000", id="Ruifang: Shulin, Hualien"),
        pytest.param("TRA-7000", "TRA-1040", "TRA-6000", id="Hualien: Shulin, Taitung"),
    ],
)
def test_columns_follow_the_map(
    get_json, set_clock, station_id, northern_terminus_id, southern_terminus_id
):
    directions = defaultdict(set)
    for clock_time in ("08:00", "12:00", "18:00"):
        set_clock(clock_time, RECORDED_DATE)
        for arrival in get_json("/live", stationId=station_id)["arrivals"]:
            directions[arrival["terminusId"]].add(arrival["direction"])

    assert (directions[northern_terminus_id], directions[southern_terminus_id]) == ({"N"}, {"S"})


@pytest.mark.usefixtures("enable_result_cache")
@pytest.mark.parametrize("clock_time", ["08:00", "23:50"])
def test_every_board_agrees_with_the_snapshot(get_json, set_clock, clock_time):
    set_clock(clock_time, RECORDED_DATE)
    publish_snapshot()
    snapshot = get_json("/timetable")

    served_arrivals = list_served_arrivals(snapshot, get_json)

    assert served_arrivals == list_snapshot_arrivals(snapshot, timezone.now())
