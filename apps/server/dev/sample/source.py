"""The sample timetable as a feed source."""

from collections.abc import Callable
from functools import partial
from io import BytesIO

from dev.feed_format import Document, build_train_dates, open_document
from dev.sample import hsr_documents, tra_documents
from dev.service_dates import list_current_service_dates
from feed import paths
from feed.errors import FeedError


class SampleSource:
    """Generates the feed's static files for the current service dates."""

    def __str__(self) -> str:
        return "sample timetable"

    def open(self, path: str) -> BytesIO:
        build_document = _get_document_builders().get(path)
        if build_document is None:
            raise FeedError(f"{path}: the sample timetable has no such file")
        return open_document(build_document())


def _get_document_builders() -> dict[str, Callable[[], Document]]:
    service_dates = list_current_service_dates()
    builders: dict[str, Callable[[], Document]] = {
        paths.TRA_STATIONS: tra_documents.build_stations,
        paths.TRA_LINES: tra_documents.build_lines,
        paths.TRA_LINE_STATIONS: tra_documents.build_line_stations,
        paths.TRA_TRAIN_DATES: partial(build_train_dates, service_dates),
        paths.TRA_FARES: tra_documents.build_fares,
        paths.HSR_STATIONS: hsr_documents.build_stations,
        paths.HSR_LINE_STATIONS: hsr_documents.build_line_stations,
        paths.HSR_TRAIN_DATES: partial(build_train_dates, service_dates),
        paths.HSR_FARES: hsr_documents.build_fares,
    }
    for service_date in service_dates:
        tra_path = paths.get_tra_timetable_path(service_date)
        hsr_path = paths.get_hsr_timetable_path(service_date)
        builders[tra_path] = partial(tra_documents.build_timetable, service_date)
        builders[hsr_path] = partial(hsr_documents.build_timetable, service_date)
    return builders
