from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (Index("ix_matches_hidden", "user_id", postgresql_where=text("NOT visible")),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    score: Mapped[int] = mapped_column(SmallInteger)
    reason: Mapped[str]
    matched_on: Mapped[date]
    visible: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DailyQuota(Base):
    """`used` counts the matches made visible on the Europe/Warsaw day `quota_date`."""

    __tablename__ = "daily_quotas"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    quota_date: Mapped[date] = mapped_column(primary_key=True)
    used: Mapped[int]


class MatchingState(Base):
    """An account's matching progress. An account without a row has the default values."""

    __tablename__ = "matching_states"
    __table_args__ = (
        Index("ix_matching_states_queued", "user_id", postgresql_where=text("is_check_queued")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The watermark: every open tender up to this `Tender.revision` has been matched.
    matched_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Results that were computed before the latest increment are stale and are not stored.
    check_request_count: Mapped[int] = mapped_column(default=0)
    is_check_queued: Mapped[bool] = mapped_column(default=False)
    check_leased_until: Mapped[datetime | None]
    # On `checked_on`, the profile was compared with the `checked_tender_count` open tenders
    # above `checked_after_revision`.
    checked_on: Mapped[date | None]
    checked_after_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    checked_tender_count: Mapped[int] = mapped_column(default=0)
    is_recheck_offered: Mapped[bool] = mapped_column(default=False)


class PaidScore(Base):
    """A language model's score for the profile and tender whose digest is `input_hash`."""

    __tablename__ = "paid_scores"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    input_hash: Mapped[str] = mapped_column(primary_key=True)
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id"))
    score: Mapped[int] = mapped_column(SmallInteger)
    reason: Mapped[str]
    scored_on: Mapped[date]


class MatchPush(Base):
    """The current daily run's push notification for one account (a transactional outbox)."""

    __tablename__ = "match_pushes"
    __table_args__ = (
        Index("ix_match_pushes_unclaimed", "user_id", postgresql_where=text("NOT is_claimed")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    match_count: Mapped[int]
    is_claimed: Mapped[bool] = mapped_column(default=False)
