"""The refusal of a write that the report's current state does not allow."""

from core.errors import ApplicationError
from reports.models import Report

CONFLICT_MESSAGES = {
    "version_conflict": "This draft was changed somewhere else.",
    "report_deleted": "This draft was deleted.",
    "report_submitted": "This report is already submitted.",
    "report_not_submitted": "This report is not submitted yet.",
    "report_closed": "This report is closed.",
    "unread_reply": "A new message arrived. Read it before you close the report.",
}


class ReportConflictError(ApplicationError):
    """Carries the current `report`, so that the caller can show it beside the refused write."""

    def __init__(self, code: str, report: Report) -> None:
        super().__init__(code, CONFLICT_MESSAGES[code], status_code=409)
        self.report = report
