"""The sample documents and their revisions. Dates are offsets in days from today."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleRevision:
    version: str
    effective_day_offset: int
    published_day_offset: int
    summary: str
    requires_ack: bool


@dataclass(frozen=True)
class SampleDocument:
    source_name: str
    title: str
    code: str
    type: str
    subtitle: str
    font_size: float
    crew_roles: tuple[str, ...]
    revisions: tuple[SampleRevision, ...]


SAMPLE_DOCUMENTS = (
    SampleDocument(
        source_name="qrh.txt",
        title="M200 QRH",
        code="QRH",
        type="qrh",
        subtitle="Quick Reference Handbook",
        font_size=12,
        crew_roles=("captain", "first_officer"),
        revisions=(
            SampleRevision(
                version="14",
                effective_day_offset=-39,
                published_day_offset=-53,
                summary="New Cargo Fire checklist and updated landing distances.",
                requires_ack=False,
            ),
        ),
    ),
    SampleDocument(
        source_name="sop.txt",
        title="M200 Standard Operating Procedures",
        code="SOP",
        type="sop",
        subtitle="Normal procedures and standard calls",
        font_size=11,
        crew_roles=("captain", "first_officer", "dispatch"),
        revisions=(
            SampleRevision(
                version="9",
                effective_day_offset=-74,
                published_day_offset=-88,
                summary="Single-engine taxi after landing and revised go-around calls.",
                requires_ack=False,
            ),
        ),
    ),
    SampleDocument(
        source_name="om-a.txt",
        title="Operations Manual Part A",
        code="OM-A",
        type="manual",
        subtitle="General policy and procedures",
        font_size=11,
        crew_roles=("captain", "first_officer", "cabin", "dispatch", "other"),
        revisions=(
            SampleRevision(
                version="21",
                effective_day_offset=-101,
                published_day_offset=-115,
                summary="Annual review of the fuel policy and flight time limitations.",
                requires_ack=False,
            ),
            SampleRevision(
                version="22",
                effective_day_offset=5,
                published_day_offset=-2,
                summary=(
                    "Lower crosswind limit on compacted snow, a new section on lithium "
                    "batteries, and no more visual approaches at night."
                ),
                requires_ack=True,
            ),
        ),
    ),
)
