"""Comparison tasks. A lost task costs only time, because beat runs resume_comparisons."""

from uuid import UUID

from celery import shared_task

from changes import services
from changes.selectors import list_due_comparisons


@shared_task
def process_comparison(comparison_id: int) -> None:
    services.process_comparison(comparison_id=comparison_id)


@shared_task
def resume_comparisons(document_id: UUID | None = None) -> None:
    services.reconcile_comparisons(document_id=document_id)
    for comparison_id in list_due_comparisons().values_list("id", flat=True):
        process_comparison.delay(comparison_id)
