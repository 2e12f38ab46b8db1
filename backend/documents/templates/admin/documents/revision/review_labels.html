{% extends "admin/documents/revision/review.html" %}

{% block introduction %}
  {% if formset.structure.label_source == "publisher" %}
    These labels were corrected here.
  {% elif formset.structure.label_source == "pdf" %}
    These labels come with the PDF.
  {% else %}
    The PDF has no labels, so these follow the numbers printed on its pages, where those form a sequence. Check them before you publish.
  {% endif %}
  Crew type a label, such as 3-12 or iv, to open its page. Each row counts up until the next one starts.
{% endblock %}

{% block table %}
  <thead>
    <tr>
      <th scope="col" class="review-link">From PDF page</th>
      <th scope="col">First label</th>
      <th scope="col">Runs to</th>
      <th scope="col" class="review-link">First page</th>
      <th scope="col" class="review-remove">Remove</th>
    </tr>
  </thead>
  <tbody>
    {% for form, page in rows %}
      {% ifchanged page|yesno %}{% if not page %}<tr><th colspan="5" scope="rowgroup">Start a new sequence</th></tr>{% endif %}{% endifchanged %}
      <tr>
        <td>{% include "admin/documents/revision/review_field.html" with field=form.page name="From PDF page" %}</td>
        <td>{% include "admin/documents/revision/review_field.html" with field=form.label name="First label" %}</td>
        <td>
          {% if page %}<span><strong class="text-important">{{ form.initial.last_label }}</strong> on PDF page {{ form.initial.last_page }}</span>{% endif %}
        </td>
        {% include "admin/documents/revision/review_row_end.html" %}
      </tr>
    {% endfor %}
  </tbody>
{% endblock %}
