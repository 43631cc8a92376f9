"""Rows of the ODFare files."""

from typing import Annotated, Literal, NotRequired

from pydantic import Field
from typing_extensions import TypedDict

from feed.fields import HSR_TRAIN_TYPE_CODE, Code, FeedDirection, TrainTypeCode
from feed.reader import FeedRow

MAX_PRICE_NTD = 100_000


# A TypedDict, since it validates several times faster than a model and TRA lists five million.
class Ticket(TypedDict):
    ticket_type: int
    fare_class: int
    cabin_class: NotRequired[int | None]
    price: Annotated[int, Field(le=MAX_PRICE_NTD)]


class FareRow(FeedRow):
    origin_code: Code = Field(alias="OriginStationID")
    destination_code: Code = Field(alias="DestinationStationID")
    type_code: TrainTypeCode = Field(default=HSR_TRAIN_TYPE_CODE, alias="TrainType")
    raw_direction: Literal[0, 1, "順行", "逆行"] = Field(alias="Direction")
    tickets: list[Ticket] = Field(alias="Fares")

    @property
    def direction(self) -> FeedDirection:
        return 0 if self.raw_direction in {0, "順行"} else 1

    @property
    def adult_ntd(self) -> int | None:
        """The price of a one-way, full-fare, standard-class ticket."""
        for ticket in self.tickets:
            kind = (ticket["ticket_type"], ticket["fare_class"], ticket.get("cabin_class"))
            if kind == (1, 1, 1) and ticket["price"] > 0:
                return ticket["price"]
        return None
