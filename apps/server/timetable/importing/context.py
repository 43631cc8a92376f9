from collections import Counter
from collections.abc import Callable, Collection
from dataclasses import dataclass, field
from datetime import date

from feed.source import FeedSource


@dataclass(frozen=True)
class ImportContext:
    """The parameters of one import, and the counts and warnings that it collects."""

    source: FeedSource
    dates: Collection[date] | None
    is_sample: bool
    report_progress: Callable[[str], None]
    row_counts: Counter[str] = field(
        default_factory=lambda: Counter(skippedCharterRuns=0, skippedInvalidRuns=0, skippedStops=0)
    )
    warnings: set[str] = field(default_factory=set)

    def record_skipped_row(self, count_name: str, warning: str) -> None:
        self.row_counts[count_name] += 1
        self.warnings.add(warning)
