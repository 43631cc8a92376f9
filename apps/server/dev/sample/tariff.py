"""The distance tariff of TRA's main lines. Real branch-line fares are higher."""

from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

MINIMUM_DISTANCE_KM = Decimal(10)
BAND_LIMITS_KM = [Decimal(limit) for limit in ("0", "50", "100", "200", "300", "Infinity")]

# Marginal NT$ per km in each distance band.
TZE_CHIANG_RATES = ("3.39", "2.98", "2.81", "2.37", "2.20")
CHU_KUANG_RATES = ("2.61", "2.30", "2.17", "1.83", "1.70")
LOCAL_RATES = ("2.18", "1.92", "1.81", "1.53", "1.42")

RATES_BY_TRAIN_TYPE = {
    "Taroko": TZE_CHIANG_RATES,
    "Puyuma": TZE_CHIANG_RATES,
    "Tze-Chiang": TZE_CHIANG_RATES,
    "Tze-Chiang 3000": TZE_CHIANG_RATES,
    "Chu-Kuang": CHU_KUANG_RATES,
    "Local": LOCAL_RATES,
    "Fast Local": LOCAL_RATES,
}


def calculate_fare(train_type_name: str, distance_km: Decimal) -> int:
    """Return the adult fare in NT$."""
    charged_km = max(distance_km, MINIMUM_DISTANCE_KM)
    bands = zip(pairwise(BAND_LIMITS_KM), RATES_BY_TRAIN_TYPE[train_type_name], strict=True)
    fare = Decimal(0)
    for (lower_km, upper_km), rate in bands:
        if charged_km > lower_km:
            fare += (min(charged_km, upper_km) - lower_km) * Decimal(rate)
    return int(fare.to_integral_value(ROUND_HALF_UP))
