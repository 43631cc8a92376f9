import pytest


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """2027-01-08 is a Friday."""
    time_machine.move_to("2027-01-08T09:00:00+08:00", tick=False)
