from typing import Any

from django.contrib.auth.models import User
from django.core.management import BaseCommand

from dev.database import prepare_database

USERNAME = "admin"
PASSWORD = "twinrail-dev"


class Command(BaseCommand):
    help = "Creates the test login for /admin/ and /internal/, or resets its password."

    def handle(self, *args: Any, **options: Any) -> None:
        prepare_database()
        user, _ = User.objects.update_or_create(
            username=USERNAME, defaults={"is_active": True, "is_staff": True, "is_superuser": True}
        )
        user.set_password(PASSWORD)
        user.save()
        self.stdout.write(f"Sign in at /admin/ as {USERNAME!r} with the password {PASSWORD!r}.")
