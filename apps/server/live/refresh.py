"""Copies the feed's live data into the database."""

import hashlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

import pglock
from django.db import transaction
from django.utils import timezone

from feed.alerts import Alert, read_hsr_alerts, read_tra_alerts
from feed.errors import FeedError
from feed.live import (
    StationLiveBoard,
    TrainLiveBoard,
    read_station_live_board,
    read_train_live_board,
)
from feed.source import FeedSource
from live.models import AlertSeverity, DelayUpdate, ServiceAlert, StopStatus, TrainDelay
from live.runs import match_rows_to_runs
from timetable.models import Operator, Station

ALERT_ID_LENGTH = 16
REFRESH_LOCK_ID = "live.refresh"


def refresh_delays(source: FeedSource) -> None:
    """Replace the stored delays, platforms and cancellations, or raise FeedError."""
    _run_independently(
        lambda: _store_delays(read_train_live_board(source)),
        lambda: _store_stop_statuses(read_station_live_board(source)),
    )


def refresh_alerts(source: FeedSource) -> None:
    """Replace the stored service alerts, or raise FeedError."""
    _run_independently(
        lambda: _store_alerts(Operator.TRA, read_tra_alerts(source)),
        lambda: _store_alerts(Operator.HSR, read_hsr_alerts(source)),
    )


def _run_independently(*steps: Callable[[], None]) -> None:
    """Run every step, so that one unavailable feed file does not make the others stale."""
    messages = []
    for step in steps:
        try:
            step()
        except FeedError as error:
            messages.append(str(error))
    if messages:
        raise FeedError("; ".join(messages))


@contextmanager
def _open_exclusive_transaction() -> Iterator[None]:
    # Without the lock, two overlapping replacements would each keep the other's new rows.
    with transaction.atomic():
        pglock.advisory(REFRESH_LOCK_ID, xact=True).acquire()
        yield


def _store_delays(board: TrainLiveBoard) -> None:
    newest_rows = dict(match_rows_to_runs(board.rows, timezone.now()))
    with _open_exclusive_transaction():
        DelayUpdate(id=DelayUpdate.SINGLETON_ID, updated_at=board.updated_at).save()
        TrainDelay.objects.all().delete()
        TrainDelay.objects.bulk_create(
            TrainDelay(**key._asdict(), delay_minutes=row.delay_minutes, updated_at=row.updated_at)
            for key, row in newest_rows.items()
        )


def _store_stop_statuses(board: StationLiveBoard) -> None:
    matches = match_rows_to_runs(board.rows, timezone.now())
    newest_rows = {(key, row.station_code): row for key, row in matches}
    with _open_exclusive_transaction():
        StopStatus.objects.all().delete()
        StopStatus.objects.bulk_create(
            StopStatus(
                **key._asdict(),
                station_id=Station.build_id(key.operator, station_code),
                platform=row.platform or "",
                is_cancelled=row.is_cancelled,
                # Unlike a delay, a cancellation holds for as long as the board lists it.
                updated_at=board.updated_at,
            )
            for (key, station_code), row in newest_rows.items()
            if row.platform or row.is_cancelled
        )


def _store_alerts(operator: Operator, alerts: list[Alert]) -> None:
    # The feed's own time is that of the last change, which can be days ago.
    fetched_at = timezone.now()
    with _open_exclusive_transaction():
        ServiceAlert.objects.filter(operator=operator).delete()
        ServiceAlert.objects.bulk_create(
            _build_service_alert(operator, alert, fetched_at) for alert in alerts
        )


def _build_service_alert(operator: Operator, alert: Alert, updated_at: datetime) -> ServiceAlert:
    severity = AlertSeverity.STOPPED if alert.is_service_stopped else AlertSeverity.DISRUPTED
    # The feed's AlertID can be absent or all zeros.
    content = f"{operator}\n{severity}\n{alert.title}\n{alert.description}"
    return ServiceAlert(
        id=hashlib.sha256(content.encode()).hexdigest()[:ALERT_ID_LENGTH],
        operator=operator,
        severity=severity,
        title=alert.title,
        description=alert.description,
        updated_at=updated_at,
    )
