"""What the free plan allows per Europe/Warsaw day."""

FREE_DAILY_MATCH_LIMIT = 5
FREE_DAILY_EXPLANATION_LIMIT = 20
