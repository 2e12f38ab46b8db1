from documents.admin.documents import DocumentAdmin
from documents.admin.revisions import RevisionAdmin

__all__ = ["DocumentAdmin", "RevisionAdmin"]
