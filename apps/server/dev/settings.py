"""Development settings. They need PostgreSQL and nothing else."""

from config.settings.base import *
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, env

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-protects-nothing"
ALLOWED_HOSTS = ["*"]

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///twinrail")}
# Servers on different databases must not delete each other's snapshot files.
MEDIA_ROOT = BASE_DIR / "var" / DATABASES["default"]["NAME"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["X-Live-Socket", "X-Uncompressed-Length"]

CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
