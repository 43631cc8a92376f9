import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# ASGI runs each HTTP request in a new thread, which would leak a persistent connection.
os.environ["DATABASE_CONN_MAX_AGE"] = "0"

http_application = get_asgi_application()
# The consumer imports models, which load only after the call above.
websocket_application = import_string("live.consumers.LiveBoardConsumer").as_asgi()

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
