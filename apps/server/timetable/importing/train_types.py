import re

from feed.fields import HSR_TRAIN_TYPE_CODE
from feed.timetables import TrainInfo
from timetable.importing.context import ImportContext
from timetable.models import TrainType

Category = TrainType.Category

_KNOWN_TYPE_FIELDS = ("code", "id", "name_zh", "category", "is_bookable", "accepts_ic_card")
_KNOWN_TYPES = (
    (HSR_TRAIN_TYPE_CODE, "HSR", "高鐵", Category.HIGH_SPEED, True, False),
    ("1", "Taroko", "太魯閣", Category.EXPRESS, True, False),
    ("2", "Puyuma", "普悠瑪", Category.EXPRESS, True, False),
    ("3", "Tze-Chiang", "自強", Category.EXPRESS, True, True),
    ("11", "Tze-Chiang 3000", "自強3000", Category.EXPRESS, True, False),
    ("4", "Chu-Kuang", "莒光", Category.EXPRESS, True, True),
    ("5", "Fu-Hsing", "復興", Category.EXPRESS, True, True),
    ("6", "Local", "區間", Category.LOCAL, False, True),
    ("10", "Fast Local", "區間快", Category.LOCAL, False, True),
    ("7", "Ordinary", "普快", Category.LOCAL, False, True),
)

# The feed appends the rolling stock in parentheses: 自強(DMU3100 型柴聯).
_ROLLING_STOCK_PATTERN = re.compile(r"\s*[(（].*")


class TrainTypeRegistry:
    """Maps the feed's type codes to train types, and adds a type for each new code."""

    def __init__(self, context: ImportContext) -> None:
        self._context = context
        known_types = [
            TrainType(**dict(zip(_KNOWN_TYPE_FIELDS, values, strict=True)))
            for values in _KNOWN_TYPES
        ]
        self.types_by_code = {
            train_type.code: train_type for train_type in (*known_types, *TrainType.objects.all())
        }

    def resolve_type_id(self, train: TrainInfo) -> str:
        if train.type_code not in self.types_by_code:
            self._add_type(train)
        return self.types_by_code[train.type_code].id

    def _add_type(self, train: TrainInfo) -> None:
        name_zh = _ROLLING_STOCK_PATTERN.sub("", train.type_name.zh) or train.type_name.zh
        type_id = _ROLLING_STOCK_PATTERN.sub("", train.type_name.en or "") or name_zh
        if any(train_type.id == type_id for train_type in self.types_by_code.values()):
            type_id = f"{type_id} {train.type_code}"
        # Until staff say otherwise, riders are told to book: that advice never earns them a fine.
        self.types_by_code[train.type_code] = TrainType(
            id=type_id,
            name_zh=name_zh,
            code=train.type_code,
            category=Category.EXPRESS,
            is_bookable=True,
            accepts_ic_card=False,
        )
        self._context.warnings.add(
            f"TrainTypeCode {train.type_code} is new; added train type {type_id!r}"
        )
