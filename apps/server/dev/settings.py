"""Development settings. They need PostgreSQL and nothing else."""

from pathlib import Path

from config.settings.base import *
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, env

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-protects-nothing"
# A phone uses whichever address this machine has on the local network.
ALLOWED_HOSTS = ["*"]

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///twinrail")}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
# Servers on different databases must not delete each other's snapshot files.
MEDIA_ROOT = BASE_DIR / "var" / DATABASES["default"]["NAME"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = [
    "dev.middleware.LoopbackOnlyStaffMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    *MIDDLEWARE,
]

STAFF_PATH_PREFIXES = ("/admin", "/internal")

# The browser preview needs the public routes. No web page may read the staff routes.
CORS_ALLOW_ALL_ORIGINS = True
CORS_URLS_REGEX = rf"^(?!{'|'.join(STAFF_PATH_PREFIXES)})"
CORS_EXPOSE_HEADERS = ["X-Live-Socket", "X-Uncompressed-Length"]

CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

FEED_DIRECTORY: Path | None = None
if feed_directory := env.str("FEED_DIRECTORY", default=""):
    # Poetry changes the working directory; INIT_CWD is the one in which npm was run.
    FEED_DIRECTORY = Path(env.str("INIT_CWD", default=""), feed_directory).resolve()

FROZEN_TIME = env.str("FROZEN_TIME", default="")
if FROZEN_TIME:
    # On a frozen clock the throttle would never forget a request.
    REST_FRAMEWORK = {**REST_FRAMEWORK, "DEFAULT_THROTTLE_CLASSES": []}
    # Successful requests would bury the results of the tests that freeze the clock.
    LOGGING = {
        "version": 1,
        "disable_existing_loggers": False,
        "loggers": {"django.channels.server": {"level": "WARNING"}},
    }
