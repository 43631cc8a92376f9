"""Service patterns, loaded from `data/patterns/`. `data/README.md` describes the fields."""

import tomllib
from datetime import time
from typing import Literal

from pydantic import BaseModel, Field, PositiveInt

from dev.sample.network import DATA_DIRECTORY

ServiceDays = Literal["daily", "weekdays", "weekends"]


class Departures(BaseModel, frozen=True, extra="forbid"):
    outbound: time
    inbound: time
    headway_minutes: PositiveInt
    count: PositiveInt


class ServicePattern(BaseModel, frozen=True, extra="forbid"):
    train_type: str
    first_number: PositiveInt
    route: list[str] = Field(min_length=2)
    stops: list[str] | None = None
    departures: Departures
    speed_kmh: PositiveInt | None = None
    days: ServiceDays = "daily"
    has_wheelchair_seats: bool = False
    allows_bicycles: bool = False


def load_patterns() -> list[ServicePattern]:
    return [
        ServicePattern.model_validate(table)
        for path in sorted((DATA_DIRECTORY / "patterns").glob("*.toml"))
        for table in tomllib.loads(path.read_text(encoding="utf-8"))["patterns"]
    ]
