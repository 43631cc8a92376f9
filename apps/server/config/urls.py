from django.contrib import admin
from django.urls import include, path

from config.sign_in import StaffTokenRefreshView, StaffTokenView

urlpatterns = [
    path("", include("timetable.urls")),
    path("", include("live.urls")),
    path("internal/token", StaffTokenView.as_view(), name="token"),
    path("internal/token/refresh", StaffTokenRefreshView.as_view(), name="token-refresh"),
    path("admin/", admin.site.urls),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
