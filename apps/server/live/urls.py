from django.urls import path

from live.views import DelayReportView, HealthView, LiveBoardView

urlpatterns = [
    path("live", LiveBoardView.as_view(), name="live"),
    path("delays", DelayReportView.as_view(), name="delays"),
    path("health", HealthView.as_view(), name="health"),
]
