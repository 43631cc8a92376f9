import logging

from celery import shared_task
from django.core.mail import mail_admins

from timetable.cleanup import delete_expired_data
from timetable.importing import ImportInProgressError, import_configured_feed
from timetable.models import Snapshot
from timetable.snapshot.publishing import publish_snapshot

logger = logging.getLogger(__name__)


@shared_task
def import_feed() -> None:
    """Import the configured feed, if there is one, and mail the admins when that fails."""
    try:
        import_configured_feed()
    except ImportInProgressError:
        logger.info("Skipped the import, because another is running")
    except Exception as error:
        mail_admins(
            "Timetable import failed",
            f"{type(error).__name__}: {error}\n\nThe published timetable is unchanged.",
        )
        raise


@shared_task
def roll_timetable() -> None:
    """Move the snapshot's dates on to today, and delete what has expired. Needs no feed."""
    if Snapshot.objects.exists():
        publish_snapshot()
        delete_expired_data()
