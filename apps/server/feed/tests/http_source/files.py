from dataclasses import dataclass
from io import BytesIO

from feed import paths
from feed.errors import FeedError

STATIONS_BODY = b'{"Stations": []}'


@dataclass
class InMemorySource:
    files: dict[str, bytes]

    def open(self, path):
        if path not in self.files:
            raise FeedError(f"{path}: file is missing")
        return BytesIO(self.files[path])


def read_file(source, path=paths.TRA_STATIONS):
    with source.open(path) as stream:
        return stream.read()


def list_statuses(feed_server, path=paths.TRA_STATIONS):
    return [request.status for request in feed_server.request_log if request.path == path]
