"""The bucket bounds of the price histogram."""

from decimal import Decimal
from typing import NamedTuple

import numpy as np

BUCKET_COUNT = 12
# Tukey's fences: an outlier is more than 1.5 interquartile ranges beyond a quartile.
FENCE_INTERQUARTILE_RANGES = 1.5
# Keeps the fences apart when most prices are equal.
MIN_FENCE_RATIO = 2


class PriceQuartiles(NamedTuple):
    minimum: Decimal
    lower: Decimal
    median: Decimal
    upper: Decimal
    maximum: Decimal


def round_price(price: float) -> Decimal:
    return round(Decimal(price), 2)


def get_bucket_bounds(quartiles: PriceQuartiles) -> list[Decimal]:
    """Return bounds with a constant ratio that span the prices, except logarithmic outliers.

    Authorities sometimes report a unit price, such as 1 PLN, which would otherwise stretch the
    scale until a few buckets held every other price.
    """
    if quartiles.minimum == quartiles.maximum:
        return [quartiles.minimum, quartiles.maximum]
    minimum, lower, _, upper, maximum = map(float, quartiles)
    fence_ratio = max((upper / lower) ** FENCE_INTERQUARTILE_RANGES, MIN_FENCE_RATIO)
    bounds = np.geomspace(
        max(minimum, lower / fence_ratio), min(maximum, upper * fence_ratio), BUCKET_COUNT + 1
    )
    return sorted({round_price(bound) for bound in bounds})
