"""Field types that several feed files share."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, StringConstraints

from feed.reader import FeedRow

# HSR runs one type of train, so its rows name none. This code stands for it.
HSR_TRAIN_TYPE_CODE = "HSR"

# Station ids and train numbers have leading zeros, so a JSON number is not accepted.
Code = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z_-]{1,16}$")]

# Timetables write the type code as a string, and fares as an integer.
TrainTypeCode = Annotated[Code, Field(coerce_numbers_to_str=True)]

# PostgreSQL cannot store NUL.
Text = Annotated[str, StringConstraints(max_length=200, pattern=r"^[^\x00]*$")]

# 0 or 1; null counts as 0.
Flag = Annotated[bool, BeforeValidator(lambda value: value or False)]

# TRA: 0 is clockwise and 1 counter-clockwise. HSR: 0 is south and 1 north.
FeedDirection = Literal[0, 1]


class Name(FeedRow):
    zh: Text = Field(alias="Zh_tw", min_length=1)
    en: Text | None = None
