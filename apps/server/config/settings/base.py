"""Settings shared by production and development."""

from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from celery.schedules import crontab

# Lets generic Django classes such as ModelAdmin take type parameters at run time.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()
env.read_env(BASE_DIR / ".env")

INSTALLED_APPS = [
    "daphne",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "pgactivity",
    "pglock",
    "axes",
    "timetable",
    "live",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

TIME_ZONE = "Asia/Taipei"

STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / "var" / "static"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media")))

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "USER_AUTHENTICATION_RULE": "config.sign_in.is_active_staff",
    "CHECK_REVOKE_TOKEN": True,
}
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_CLIENT_IP_CALLABLE = "config.sign_in.get_client_address"
AXES_VERBOSE = False

# The throttle counts in process memory, so that no public request needs Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 50_000},
    },
}
RESULT_CACHE_SECONDS = 0

# A carrier puts thousands of phones behind one address, and an open board polls once a minute.
PUBLIC_REQUESTS_PER_MINUTE = env.int("PUBLIC_REQUESTS_PER_MINUTE", default=6000)
NUM_PROXIES = env.int("NUM_PROXIES", default=0)

# An import refuses a date with under this share of the usual trains or of the listed stations.
IMPORT_MIN_SERVICE_RATIO = env.float("IMPORT_MIN_SERVICE_RATIO", default=0.5)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAdminUser"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["config.throttling.PublicRateThrottle"],
    "EXCEPTION_HANDLER": "config.errors.handle_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Twinrail API",
    "DESCRIPTION": "Timetables, fares and live arrivals of Taiwan's two railways.",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Operator": "timetable.models.Operator",
        "Direction": "timetable.models.Direction",
        "AlertSeverity": "live.models.AlertSeverity",
        "TrainCategory": "timetable.models.TrainType.Category",
        "ImportStatus": "timetable.models.ImportRun.Status",
    },
}

FEED_BASE_URL = env.str("FEED_BASE_URL", default="")
FEED_TOKEN_URL = env.str("FEED_TOKEN_URL", default="")
# Django's error reports hide the settings that have AUTH in their name.
FEED_AUTH_CLIENT_ID = env.str("FEED_CLIENT_ID", default="")
FEED_AUTH_CLIENT_SECRET = env.str("FEED_CLIENT_SECRET", default="")
FEED_FREE_TIER_RATE_LIMIT = "5/minute"
FEED_RATE_LIMIT = env.str("FEED_RATE_LIMIT", default=FEED_FREE_TIER_RATE_LIMIT)
FEED_RATE_LIMIT_STORAGE_URL = "memory://"
FEED_TIMEOUT_SECONDS = env.float("FEED_TIMEOUT_SECONDS", default=20)
FEED_MAX_ATTEMPTS = env.int("FEED_MAX_ATTEMPTS", default=4)
FEED_CACHE_DIRECTORY = Path(
    env.str("FEED_CACHE_DIRECTORY", default=str(BASE_DIR / "var" / "feed-cache"))
)

# Polling would spend the free tier's monthly quota in 30 hours, and stop the daily import.
LIVE_POLLING_ENABLED = env.bool(
    "LIVE_POLLING_ENABLED", default=FEED_RATE_LIMIT != FEED_FREE_TIER_RATE_LIMIT
)
LIVE_SOCKET_ENABLED = env.bool("LIVE_SOCKET_ENABLED", default=False)
LIVE_SOCKET_INTERVAL_SECONDS = 5

CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "roll-timetable": {
        "task": "timetable.tasks.roll_timetable",
        "schedule": crontab(hour=0, minute=5),
    },
    "import-feed": {
        "task": "timetable.tasks.import_feed",
        "schedule": crontab(hour=3, minute=30),
    },
}
if LIVE_POLLING_ENABLED:
    # Queued polls expire, so a worker that was down does not spend the feed's quota on a backlog.
    CELERY_BEAT_SCHEDULE |= {
        "poll-delays": {
            "task": "live.tasks.poll_delays",
            "schedule": 60,
            "options": {"expires": 60},
        },
        "poll-alerts": {
            "task": "live.tasks.poll_alerts",
            "schedule": 120,
            "options": {"expires": 120},
        },
    }
