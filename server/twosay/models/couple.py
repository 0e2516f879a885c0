from datetime import UTC, date, datetime, time
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base


class Couple(Base):
    """Two linked users. All shared data cascades from this row, so deleting it unlinks them."""

    __tablename__ = "couples"
    __table_args__ = (CheckConstraint("user_a_id <> user_b_id", name="distinct_users"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # User A created the invitation and user B accepted it.
    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    # Kept to recognise a repeated accept request.
    invitation_code: Mapped[str] = mapped_column(String(6))
    time_zone: Mapped[str]
    start_date: Mapped[date | None]
    photo_id: Mapped[UUID | None]
    badges_evaluated_on: Mapped[date | None]
    created_at: Mapped[datetime]

    @property
    def user_ids(self) -> tuple[UUID, UUID]:
        return self.user_a_id, self.user_b_id

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, ZoneInfo(self.time_zone)).astimezone(UTC)


class CoupleMember(Base):
    """The primary key enforces one couple per user, across both columns of `Couple`."""

    __tablename__ = "couple_members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )


class Invitation(Base):
    """A user's outstanding invitation. Accepting, cancelling or replacing it deletes the row."""

    __tablename__ = "invitations"

    inviter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(String(6), unique=True)
    opened_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class StreakDay(Base):
    """A day, in the couple's time zone, that counts toward the streak."""

    __tablename__ = "streak_days"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    # The number of consecutive days that end with `day`. Its maximum is the longest streak.
    streak_length: Mapped[int]
