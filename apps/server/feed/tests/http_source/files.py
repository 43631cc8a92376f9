from feed import paths

STATIONS_BODY = b'{"Stations": []}'


def read_file(source, path=paths.TRA_STATIONS):
    with source.open(path) as stream:
        return stream.read()


def list_statuses(feed_server, path=paths.TRA_STATIONS):
    return [request.status for request in feed_server.request_log if request.path == path]
