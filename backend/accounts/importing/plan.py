"""Compares a crew list with the organization's accounts. It writes nothing."""

import secrets
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.contrib.postgres.aggregates import ArrayAgg

from accounts.importing.records import CrewRecord, parse_records, split_group_names
from accounts.importing.table import Problem, UnreadableFileError, read_table
from accounts.models import CrewGroup, User
from core.scoping import scope_to_organization


@dataclass(frozen=True)
class AccountChange:
    line: int
    user: User  # Unsaved, with the file's values.
    groups: list[CrewGroup]
    is_new: bool
    differences: list[str]
    has_new_email: bool
    old_email: str = ""


@dataclass
class ImportPlan:
    problems: list[Problem] = field(default_factory=list)
    changes: list[AccountChange] = field(default_factory=list)
    unchanged_count: int = 0
    new_groups: list[CrewGroup] = field(default_factory=list)
    ignored_headings: list[str] = field(default_factory=list)

    @property
    def additions(self) -> list[AccountChange]:
        return [change for change in self.changes if change.is_new]

    @property
    def updates(self) -> list[AccountChange]:
        return [change for change in self.changes if not change.is_new]

    def summarize(self) -> str:
        added, updated = len(self.additions), len(self.updates)
        return f"{added:,} added, {updated:,} updated, {self.unchanged_count:,} unchanged"


def normalize_group_name(name: str) -> str:
    """Ignore letter case, full-width forms and a final period, so that none creates a group."""
    return unicodedata.normalize("NFKC", name).upper().rstrip(".")


class GroupIndex:
    """Finds the organization's groups by name, and collects those that do not exist yet."""

    def __init__(self, actor: User) -> None:
        self.organization = actor.organization
        all_groups = CrewGroup.objects.annotate(member_ids=ArrayAgg("members"))
        groups: Iterable[Any] = scope_to_organization(all_groups, actor.organization_id)
        self.groups_by_name = {normalize_group_name(group.name): group for group in groups}
        self.new_groups: list[CrewGroup] = []
        self.groups_by_user_id: dict[UUID, list[CrewGroup]] = defaultdict(list)
        for group in groups:
            for user_id in group.member_ids:
                self.groups_by_user_id[user_id].append(group)

    def get_group(self, name: str, kind: str) -> CrewGroup:
        key = normalize_group_name(name)
        if key not in self.groups_by_name:
            group = CrewGroup(organization=self.organization, name=name, kind=kind)
            self.groups_by_name[key] = group
            self.new_groups.append(group)
        return self.groups_by_name[key]

    def resolve_groups(self, record: CrewRecord, current: list[CrewGroup]) -> list[CrewGroup]:
        """A Fleet or Base column replaces the groups of its kind, and Groups replaces them all."""
        cells = record.group_cells
        keeps_groups = CrewGroup.Kind.OTHER not in cells
        groups = {group for group in current if keeps_groups and group.kind not in cells}
        for kind, cell in cells.items():
            is_one_name = normalize_group_name(cell) in self.groups_by_name
            names = [cell] if is_one_name else split_group_names(cell)
            groups.update(self.get_group(name, kind) for name in names)
        return sorted(groups, key=lambda group: (group.kind, group.name))


def plan_import(*, content: bytes, actor: User) -> ImportPlan:
    try:
        table = read_table(content)
    except UnreadableFileError as error:
        return ImportPlan(problems=[error.problem])
    records, problems = parse_records(table.rows)
    groups = GroupIndex(actor)
    plan = ImportPlan(
        problems, new_groups=groups.new_groups, ignored_headings=table.ignored_headings
    )
    users = scope_to_organization(User.objects.all(), actor.organization_id)
    users_by_username = {user.username.upper(): user for user in users}
    users_by_email = {user.email.upper(): user for user in users_by_username.values()}
    for record in records:
        user = users_by_username.get(record.username.upper())
        if message := find_conflict(record, user, users_by_email.get(record.email.upper()), actor):
            plan.problems.append(Problem(record.line, message))
        elif user is None:
            plan.changes.append(plan_addition(record, groups))
        elif change := plan_update(record, user, groups):
            plan.changes.append(change)
        else:
            plan.unchanged_count += 1
    plan.problems.sort(key=lambda problem: problem.line or 0)
    return plan


def find_conflict(
    record: CrewRecord, user: User | None, email_owner: User | None, actor: User
) -> str | None:
    if user is None and email_owner is not None:
        # A spreadsheet drops the leading zeros of a staff number, which would duplicate accounts.
        return (
            f"The account “{email_owner.username}” already has the address {record.email}. "
            "Use that username, or another address."
        )
    if user == actor and record.is_active is False:
        return "You cannot disable your own account."
    return None


def plan_addition(record: CrewRecord, groups: GroupIndex) -> AccountChange:
    user = User(
        organization=groups.organization,
        name=record.name,
        username=record.username,
        email=record.email,
        crew_role=record.crew_role,
        is_active=record.is_active is not False,
        is_invitation_pending=record.is_active is not False,
        # `set_unusable_password` reads the system's random source 40 times.
        password=UNUSABLE_PASSWORD_PREFIX + secrets.token_hex(20),
    )
    new_groups = groups.resolve_groups(record, current=[])
    return AccountChange(
        record.line, user, new_groups, is_new=True, differences=[], has_new_email=True
    )


def plan_update(record: CrewRecord, user: User, groups: GroupIndex) -> AccountChange | None:
    old_groups = sorted(
        groups.groups_by_user_id[user.id], key=lambda group: (group.kind, group.name)
    )
    old_email, old_values = user.email, describe_account(user, old_groups)
    user.organization = groups.organization  # Saves a query for each e-mail.
    user.name, user.crew_role = record.name, record.crew_role
    if record.is_active is not None:
        user.is_active = record.is_active
    has_new_email = record.email.upper() not in (user.email.upper(), user.pending_email.upper())
    if has_new_email and user.has_usable_password():
        user.pending_email = record.email
    elif has_new_email:
        user.email = record.email
    new_groups = groups.resolve_groups(record, current=old_groups)
    differences = [
        f"{label}: {old_values[label] or 'none'} → {value or 'none'}"
        for label, value in describe_account(user, new_groups).items()
        if value != old_values[label]
    ]
    if has_new_email and user.has_usable_password():
        differences.append(f"E-mail: {user.email} → {record.email}, once its owner confirms")
    if not differences:
        return None
    return AccountChange(
        record.line, user, new_groups, False, differences, has_new_email, old_email
    )


def describe_account(user: User, groups: list[CrewGroup]) -> dict[str, str]:
    return {
        "Name": user.name,
        "E-mail": user.email,
        "Crew role": user.get_crew_role_display(),
        "Groups": ", ".join(group.name for group in groups),
        "Status": str(user.status.label),
    }
