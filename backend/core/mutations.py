"""Recognizes a replayed write, which may arrive after the same device's later writes."""

from uuid import UUID

MAX_RECENT_MUTATION_COUNT = 20


def append_mutation_id(recent_mutation_ids: list[UUID], mutation_id: UUID) -> list[UUID]:
    return [*recent_mutation_ids, mutation_id][-MAX_RECENT_MUTATION_COUNT:]
