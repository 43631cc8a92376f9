"""Initial values of the rows that the feed lacks and staff edit in the admin."""

from collections.abc import Set

from timetable.models import BookingSite, Operator, Station, StationPair

# The operators publish no walk times; these are estimates.
DEFAULT_WALK_MINUTES = {
    ("TRA-0980", "HSR-0990"): 5,  # Nangang
    ("TRA-1000", "HSR-1000"): 7,  # Taipei
    ("TRA-1020", "HSR-1010"): 5,  # Banqiao
    ("TRA-1194", "HSR-1030"): 5,  # Liujia and Hsinchu
    ("TRA-3150", "HSR-1035"): 5,  # Fengfu and Miaoli
    ("TRA-3340", "HSR-1040"): 7,  # Xinwuri and Taichung
    ("TRA-4272", "HSR-1060"): 5,  # Shalun and Tainan
    ("TRA-4340", "HSR-1070"): 5,  # Xinzuoying and Zuoying
}

_TRA_BOOKING_URL = "https://www.trc.com.tw/tra-tip-web/tip/tip001/tip121/query"
_HSR_BOOKING_URL = "https://irs.thsrc.com.tw/IMINT/"


def create_default_station_pairs(new_station_ids: Set[str]) -> None:
    """Pair only new stations, so that a pair which staff changed or deleted stays that way."""
    station_ids = set(Station.objects.values_list("id", flat=True))
    pairs = [
        StationPair(tra_station_id=tra_id, hsr_station_id=hsr_id, walk_minutes=walk_minutes)
        for (tra_id, hsr_id), walk_minutes in DEFAULT_WALK_MINUTES.items()
        if {tra_id, hsr_id} <= station_ids and {tra_id, hsr_id} & new_station_ids
    ]
    StationPair.objects.bulk_create(pairs, ignore_conflicts=True)


def create_default_booking_sites() -> None:
    sites = [
        BookingSite(
            operator=Operator.TRA,
            url_zh=f"{_TRA_BOOKING_URL}?lang=ZH_TW",
            url_en=f"{_TRA_BOOKING_URL}?lang=EN_US",
        ),
        BookingSite(
            operator=Operator.HSR,
            url_zh=f"{_HSR_BOOKING_URL}?locale=tw",
            url_en=f"{_HSR_BOOKING_URL}?locale=en",
        ),
    ]
    BookingSite.objects.bulk_create(sites, ignore_conflicts=True)
