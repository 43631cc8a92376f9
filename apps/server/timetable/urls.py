from django.urls import path

from timetable.views import ImportsView, TimetableView

urlpatterns = [
    path("timetable", TimetableView.as_view(), name="timetable"),
    path("internal/imports", ImportsView.as_view(), name="imports"),
]
