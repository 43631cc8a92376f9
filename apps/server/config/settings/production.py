"""Production settings. Secrets and hosts have no default."""

from config.settings.base import *
from config.settings.base import env

SECRET_KEY = env.str("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": env.db("DATABASE_URL")}
CELERY_BROKER_URL = env.str("REDIS_URL")
