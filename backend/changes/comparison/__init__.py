"""Compares two rendered revisions and returns the change list that devices download.

The package imports nothing from Django. docs/text-matching.md describes its rules.
"""

from .change_list import compare_revisions
from .formats import ChangeList, RenderedRevision, read_rendered_directory

__all__ = ["ChangeList", "RenderedRevision", "compare_revisions", "read_rendered_directory"]
