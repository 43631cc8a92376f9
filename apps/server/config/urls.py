from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("timetable.urls")),
    path("admin/", admin.site.urls),
]
