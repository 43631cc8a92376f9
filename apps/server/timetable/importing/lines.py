from collections.abc import Mapping
from dataclasses import dataclass

from feed.operators import OperatorFeed
from timetable.importing.context import ImportContext
from timetable.importing.plausibility import check_coverage
from timetable.models import Station


@dataclass(frozen=True)
class ImportedLine:
    id: str
    name_zh: str
    name_en: str
    is_branch: bool
    stations: list[Station]


def read_lines(
    context: ImportContext, feed: OperatorFeed, stations: Mapping[str, Station]
) -> list[ImportedLine]:
    """Return the operator's lines in display order: main lines, then branches, longest first."""
    line_rows = {row.line_id: row for row in feed.read_lines(context.source)}
    codes_by_line = {
        row.line_id: row.station_codes for row in feed.read_line_stations(context.source)
    }
    check_coverage(
        feed.line_stations_path,
        actual={code for codes in codes_by_line.values() for code in codes},
        expected=stations.keys(),
        description="listed stations",
    )
    if feed.lines_path:
        check_coverage(
            feed.lines_path,
            actual=line_rows.keys(),
            expected=codes_by_line.keys(),
            description="lines that have stations",
        )

    lines = []
    for line_id, codes in codes_by_line.items():
        line_stations = [stations[code] for code in codes if code in stations]
        if row := line_rows.get(line_id):
            name_en = row.name.en or row.name.zh
            lines.append(ImportedLine(line_id, row.name.zh, name_en, row.is_branch, line_stations))
        else:
            context.warnings.add(f"{feed.operator} line {line_id} has no name; its id is shown")
            lines.append(ImportedLine(line_id, line_id, line_id, True, line_stations))
    return sorted(lines, key=lambda line: (line.is_branch, -len(line.stations), line.id))
