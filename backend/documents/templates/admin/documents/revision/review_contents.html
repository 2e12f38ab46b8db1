{% extends "admin/documents/revision/review.html" %}

{% block introduction %}
  {% if formset.structure.outline_source == "publisher" %}
    These entries were corrected here.
  {% elif formset.structure.outline_source == "pdf" %}
    These entries are the bookmarks of the PDF.
  {% elif formset.rows %}
    The PDF has no bookmarks, so these entries come from its headings. Check them before you publish.
  {% else %}
    The PDF has no bookmarks, and no headings were found. Add the entries that crew need.
  {% endif %}
  Pages are counted from the start of the PDF, 1 to {{ revision.page_count }}.
{% endblock %}

{% block table %}
  <thead>
    <tr>
      <th scope="col">Title</th>
      <th scope="col" class="review-narrow">Level</th>
      <th scope="col" class="review-narrow">PDF page</th>
      <th scope="col" class="review-link">Opens</th>
      <th scope="col" class="review-remove">Remove</th>
    </tr>
  </thead>
  <tbody>
    {% for form, page in rows %}
      {% ifchanged page|yesno %}{% if not page %}<tr><th colspan="5" scope="rowgroup">Add entries</th></tr>{% endif %}{% endifchanged %}
      <tr>
        <td data-level="{{ form.initial.level|default:0 }}">{% include "admin/documents/revision/review_field.html" with field=form.title name="Title" %}</td>
        <td>{% include "admin/documents/revision/review_field.html" with field=form.level name="Level" %}</td>
        <td>{% include "admin/documents/revision/review_field.html" with field=form.page name="PDF page" %}</td>
        {% include "admin/documents/revision/review_row_end.html" %}
      </tr>
    {% endfor %}
  </tbody>
{% endblock %}
