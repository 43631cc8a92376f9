from feed.network import StationRow
from feed.operators import OperatorFeed
from timetable.importing.context import ImportContext
from timetable.models import Station

CITY_NAMES_EN = {
    "基隆市": "Keelung",
    "臺北市": "Taipei",
    "新北市": "New Taipei",
    "桃園市": "Taoyuan",
    "新竹市": "Hsinchu City",
    "新竹縣": "Hsinchu County",
    "苗栗縣": "Miaoli County",
    "臺中市": "Taichung",
    "彰化縣": "Changhua County",
    "南投縣": "Nantou County",
    "雲林縣": "Yunlin County",
    "嘉義市": "Chiayi City",
    "嘉義縣": "Chiayi County",
    "臺南市": "Tainan",
    "高雄市": "Kaohsiung",
    "屏東縣": "Pingtung County",
    "臺東縣": "Taitung County",
    "花蓮縣": "Hualien County",
    "宜蘭縣": "Yilan County",
}


def read_stations(context: ImportContext, feed: OperatorFeed) -> dict[str, Station]:
    """Return the operator's stations, unsaved, by station code."""
    rows = feed.read_stations(context.source)
    return {row.code: _build_station(feed.operator, row) for row in rows}


def _build_station(operator: str, row: StationRow) -> Station:
    city_zh = _find_city(row.address or "")
    # The feed tells equal English names apart with a suffix: Zhongli_Taoyuan, Zhongli_Yilan.
    name_en = (row.name.en or row.name.zh).partition("_")[0]
    return Station(
        id=Station.build_id(operator, row.code),
        operator=operator,
        code=row.code,
        name_zh=row.name.zh,
        name_en=name_en,
        city_zh=city_zh,
        city_en=CITY_NAMES_EN.get(city_zh, ""),
        latitude=row.position.latitude,
        longitude=row.position.longitude,
    )


def _find_city(address: str) -> str:
    # TRA writes 臺 and HSR writes 台.
    normalized_address = address.replace("台", "臺")
    return next((city for city in CITY_NAMES_EN if city in normalized_address), "")
