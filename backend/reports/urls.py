from django.urls import path

from reports.views import AttachmentsView, AttachmentView, MessagesView, ReportsView, ReportView

urlpatterns = [
    path("reports", ReportsView.as_view()),
    path("reports/<uuid:report_id>", ReportView.as_view()),
    path("reports/<uuid:report_id>/attachments", AttachmentsView.as_view()),
    path("reports/<uuid:report_id>/attachments/<uuid:key>", AttachmentView.as_view()),
    path("reports/<uuid:report_id>/messages", MessagesView.as_view()),
]
