"""Derives a board from the snapshot alone, as the app does when it is offline."""

from datetime import date, timedelta

from feed.tests.live_feed import build_instant


def list_snapshot_arrivals(snapshot, now):
    """Return the arrivals at every station, in board order."""
    station_ids = [station["id"] for station in snapshot["stations"]]
    arrivals = []
    for train in snapshot["trains"]:
        for day_offset in train["dayOffsets"]:
            service_date = date.fromisoformat(snapshot["startDate"]) + timedelta(days=day_offset)
            midnight = build_instant("00:00", service_date)
            now_minutes = (now - midnight) // timedelta(minutes=1)
            arrivals += [
                {
                    "stationId": station_ids[train["stationIndexes"][index]],
                    "trainNumber": train["number"],
                    "type": train["type"],
                    "direction": train["directions"][index],
                    "scheduledAt": (midnight + timedelta(minutes=arrival_minutes)).isoformat(),
                    "delayMinutes": None,
                    "terminusId": station_ids[train["stationIndexes"][-1]],
                    "serviceDate": service_date.isoformat(),
                    "isCancelled": index in train["cancelledStopIndexes"],
                    "platform": None,
                }
                for index, arrival_minutes in enumerate(train["arrivalMinutes"])
                if arrival_minutes - 120 <= now_minutes <= train["departureMinutes"][index]
            ]
    return sorted(
        arrivals, key=lambda row: (row["stationId"], row["scheduledAt"], row["trainNumber"])
    )


def list_served_arrivals(snapshot, get_json):
    """Return the `GET /live` arrivals at every station of the snapshot, in the same order."""
    return [
        arrival
        for station_id in sorted(station["id"] for station in snapshot["stations"])
        for arrival in get_json("/live", stationId=station_id)["arrivals"]
    ]
