"""Reads the TRA live boards. The high-speed railway publishes none."""

import logging
from typing import Annotated, Any

from pydantic import (
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
)
from pydantic_core import PydanticOmit

from feed import paths
from feed.fields import Code, Text
from feed.reader import FeedRow, read_document
from feed.source import FeedSource

logger = logging.getLogger(__name__)

MAX_DELAY_MINUTES = 24 * 60
CANCELLED_RUNNING_STATUS = 2
UNDECIDED_PLATFORM = "00"


class LiveRow(FeedRow):
    train_number: Code = Field(alias="TrainNo")
    updated_at: AwareDatetime = Field(alias="UpdateTime")


class DelayRow(LiveRow):
    delay_minutes: int = Field(alias="DelayTime", le=MAX_DELAY_MINUTES)

    @field_validator("delay_minutes")
    @classmethod
    def clamp_delay(cls, delay_minutes: int) -> int:
        # An early train waits for its scheduled departure.
        return max(delay_minutes, 0)


class StopStatusRow(LiveRow):
    station_code: Code = Field(alias="StationID")
    platform: Text | None = None
    running_status: int | None = None

    @field_validator("platform")
    @classmethod
    def clear_unknown_platform(cls, platform: str | None) -> str | None:
        return None if platform in ("", UNDECIDED_PLATFORM) else platform

    @property
    def is_cancelled(self) -> bool:
        return self.running_status == CANCELLED_RUNNING_STATUS


def _omit_invalid_row(row: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    # One invalid row must not make the status of every other train unknown.
    try:
        return validate(row)
    except ValidationError as error:
        logger.warning("Skipping a live board row: %s", error)
        raise PydanticOmit from error


class TrainLiveBoard(FeedRow):
    # The feed can renew UpdateTime while the operator sends it nothing new.
    updated_at: AwareDatetime = Field(alias="SrcUpdateTime")
    rows: list[Annotated[DelayRow, WrapValidator(_omit_invalid_row)]] = Field(
        alias="TrainLiveBoards"
    )


class StationLiveBoard(FeedRow):
    updated_at: AwareDatetime = Field(alias="SrcUpdateTime")
    rows: list[Annotated[StopStatusRow, WrapValidator(_omit_invalid_row)]] = Field(
        alias="StationLiveBoards"
    )


def read_train_live_board(source: FeedSource) -> TrainLiveBoard:
    """Return the delays of the running trains. A train can have several rows."""
    return read_document(source, paths.TRA_TRAIN_LIVE_BOARD, TrainLiveBoard)


def read_station_live_board(source: FeedSource) -> StationLiveBoard:
    """Return the platforms and cancellations of the trains that are about to reach a station."""
    return read_document(source, paths.TRA_STATION_LIVE_BOARD, StationLiveBoard)
