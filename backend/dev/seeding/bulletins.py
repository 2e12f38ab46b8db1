"""One sample bulletin at each level, published by the same service as in the console."""

from datetime import timedelta
from typing import NamedTuple

import time_machine
from django.utils import timezone

from accounts.models import User
from bulletins.models import Bulletin, Level
from bulletins.services import publish_bulletin
from core.models import CrewRole, OutgoingEmail

PLAIN = ""
SAMPLE_NOTICE = "<p><em>Sample. Not for operational use.</em></p>"


class SampleBulletin(NamedTuple):
    title: str
    level: Level
    age: timedelta
    crew_roles: tuple[str, ...]
    requires_ack: bool
    blocks: tuple[tuple[str, str], ...]
    checklist: tuple[tuple[str, bool], ...] = ()


SAMPLE_BULLETINS = (
    SampleBulletin(
        title="Icy stands at Oslo",
        level=Level.CAUTION,
        age=timedelta(days=6),
        crew_roles=tuple(CrewRole.values),
        requires_ack=False,
        blocks=(
            (
                PLAIN,
                "<p>Two crew members slipped on the remote stands at ENGM last week. Meltwater "
                "from de-icing freezes again overnight and is hard to see under the floodlights."
                "</p>",
            ),
            (Level.CAUTION, "<p>Painted markings and the lowest airstair step freeze first.</p>"),
            (
                PLAIN,
                "<ul><li>Keep one hand on the rail, and send bags down separately.</li>"
                "<li>Wear the issued shoe grips for the walk-around.</li>"
                "<li>Ask the handler to grit the walkway before passengers use it.</li></ul>",
            ),
        ),
    ),
    SampleBulletin(
        title="Unreliable GNSS position over the eastern Baltic",
        level=Level.WARNING,
        age=timedelta(days=2),
        crew_roles=(CrewRole.CAPTAIN, CrewRole.FIRST_OFFICER, CrewRole.DISPATCH),
        requires_ack=True,
        blocks=(
            (
                PLAIN,
                "<p>Nine flights this month lost GNSS, or received a false position, east of "
                "Gotland. Two had a false terrain alert in the cruise.</p>",
            ),
            (
                Level.WARNING,
                "<p>A false position can persist after you leave the area. Do not fly an RNP "
                "approach until you have confirmed the position against ground aids.</p>",
            ),
            (
                PLAIN,
                "<h3>Flight crew</h3><ol><li>Cross-check the position with VOR and DME.</li>"
                "<li>Tell ATC, and ask for radar vectors if in doubt.</li>"
                "<li>File a safety report with the time and position.</li></ol>"
                "<h3>Dispatch</h3><p>Plan an alternate that has a <strong>conventional "
                "approach</strong>.</p>",
            ),
        ),
    ),
    SampleBulletin(
        title="Lithium battery fire in cabin",
        level=Level.CRITICAL,
        age=timedelta(hours=2),
        crew_roles=tuple(CrewRole.values),
        requires_ack=True,
        blocks=(
            (Level.CRITICAL, "<p>Never pick up or move a device that is smoking or burning.</p>"),
            (Level.WARNING, "<p>Do not cover the device with ice. It holds the heat in.</p>"),
            (Level.CAUTION, "<p>A cooled device can ignite again. Watch it until landing.</p>"),
        ),
        checklist=(
            ("I know where the containment bag is", True),
            ("I have reviewed the battery fire drill", True),
            ("I have briefed my crew", False),
        ),
    ),
)


def seed_bulletins(users: dict[str, User]) -> None:
    for sample in SAMPLE_BULLETINS:
        with time_machine.travel(timezone.now() - sample.age):
            seed_bulletin(sample, users["administrator"])
    # The mail directory starts empty, so that the first message in it is the developer's own.
    OutgoingEmail.objects.all().delete()


def seed_bulletin(sample: SampleBulletin, publisher: User) -> None:
    bulletin = Bulletin.objects.create(
        organization=publisher.organization,
        title=sample.title,
        level=sample.level,
        requires_ack=sample.requires_ack,
        crew_roles=list(sample.crew_roles),
    )
    for position, (level, html) in enumerate([*sample.blocks, (PLAIN, SAMPLE_NOTICE)]):
        bulletin.blocks.create(position=position, level=level, html=html)
    for position, (text, required) in enumerate(sample.checklist):
        bulletin.checklist.create(position=position, text=text, required=required)
    publish_bulletin(bulletin=bulletin, published_by=publisher)
