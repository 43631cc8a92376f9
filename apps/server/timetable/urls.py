from django.urls import path

from timetable.views import TimetableView

urlpatterns = [
    path("timetable", TimetableView.as_view(), name="timetable"),
]
