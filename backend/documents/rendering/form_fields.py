"""Makes the text of form fields and annotations part of a page's text layer."""

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

TEXT_ANNOTATION_SUBTYPES = {
    pdfium_c.FPDF_ANNOT_FREETEXT,
    pdfium_c.FPDF_ANNOT_STAMP,
    pdfium_c.FPDF_ANNOT_WIDGET,
}


def flatten_text_annotations(page: pdfium.PdfPage) -> bool:
    """Merge annotations into the page's content, in memory, if any of them can show text.

    Returns whether the page changed; it must then be opened again. Its links are removed, and its
    boxes may change, so read those first.
    """
    indexes = range(pdfium_c.FPDFPage_GetAnnotCount(page))
    if not any(_read_subtype(page, index) in TEXT_ANNOTATION_SUBTYPES for index in indexes):
        return False
    result = pdfium_c.FPDFPage_Flatten(page, pdfium_c.FLAT_NORMALDISPLAY)
    return bool(result == pdfium_c.FLATTEN_SUCCESS)


def _read_subtype(page: pdfium.PdfPage, index: int) -> int:
    annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
    subtype: int = pdfium_c.FPDFAnnot_GetSubtype(annotation)
    pdfium_c.FPDFPage_CloseAnnot(annotation)
    return subtype
