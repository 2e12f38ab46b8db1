from reports.admin.reports import ReportAdmin

__all__ = ["ReportAdmin"]
