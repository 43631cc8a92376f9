"""Builds, publishes and expires the `GET /timetable` body."""
