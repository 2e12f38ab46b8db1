"""The record's tests take place in March 2027, and name an instant by its day."""

from datetime import UTC, datetime
from uuid import uuid4

from compliance.services import acknowledge_target


def get_instant(day, hour=0):
    return datetime(2027, 3, day, hour, tzinfo=UTC)


def acknowledge_bulletin(user, bulletin, device_day, device_hour=0):
    acknowledge_target(
        user=user,
        id=uuid4(),
        target_type="bulletin",
        target_id=bulletin.id,
        acked_at=get_instant(device_day, device_hour),
        checked_item_ids=[],
    )
