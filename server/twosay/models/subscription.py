from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"
    # `twosay grant-premium`
    OPERATOR = "operator"


class Plan(StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


class Subscription(Base):
    """Gives premium until `period_end`, whatever its `status`. Renewals update the same row."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's originalTransactionId, Google's purchase token, or the user id of an operator's grant.
    provider_ref: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null for an operator's grant.
    plan: Mapped[Plan | None]
    status: Mapped[SubscriptionStatus]
    purchased_at: Mapped[datetime]
    period_end: Mapped[datetime]
    verified_at: Mapped[datetime]
    # Set when a plan change superseded this Play token, which Google may still report as active.
    is_replaced: Mapped[bool] = mapped_column(default=False)

    def get_status(self, now: datetime) -> SubscriptionStatus:
        return self.status if self.period_end > now else SubscriptionStatus.EXPIRED
