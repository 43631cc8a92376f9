"""Delays, cancellations, platforms and service alerts, joined to the timetable."""
