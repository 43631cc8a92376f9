"""A generated timetable on the real network, in the format of the open-data feed."""
