"""Production settings. Secrets and hosts have no default."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.base import MIDDLEWARE, NUM_PROXIES, env


def require_variables(*names: str) -> None:
    if missing_names := [name for name in names if not env.str(name, default="")]:
        raise ImproperlyConfigured(f"The environment lacks {', '.join(missing_names)}.")


require_variables("DJANGO_SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL")

SECRET_KEY = env.str("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = {
    "default": {
        **env.db("DATABASE_URL"),
        "CONN_MAX_AGE": env.int("DATABASE_CONN_MAX_AGE", default=600),
        "CONN_HEALTH_CHECKS": True,
    },
}
# Without a timeout, an unreachable database host would block every worker for minutes.
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 3)

CELERY_BROKER_URL = env.str("REDIS_URL")
# Workers reconnect however long Redis is away.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# The feed's quota is per account, so all worker processes count their requests together.
FEED_RATE_LIMIT_STORAGE_URL = CELERY_BROKER_URL

RESULT_CACHE_SECONDS = 10

MIDDLEWARE.insert(
    MIDDLEWARE.index("django.middleware.security.SecurityMiddleware") + 1,
    "whitenoise.middleware.WhiteNoiseMiddleware",
)

SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
if NUM_PROXIES > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

ADMINS = [(address, address) for address in env.list("ADMIN_EMAILS", default=[])]
EMAIL_SUBJECT_PREFIX = "[Twinrail] "
EMAIL_TIMEOUT = 30
if ADMINS:
    require_variables("SERVER_EMAIL", "EMAIL_HOST")
    SERVER_EMAIL = env.str("SERVER_EMAIL")
    EMAIL_HOST = env.str("EMAIL_HOST")
    EMAIL_PORT = env.int("EMAIL_PORT", default=587)
    EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
    EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
    EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Django's own handler would mail the admins once for each request during an outage.
    "loggers": {"django": {"handlers": []}},
}
