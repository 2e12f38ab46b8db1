<td>
  {% if page %}
    <a class="text-link" target="_blank" href="{% url 'admin:documents_revision_page' revision.id page.sha256 %}">View page {{ page.label }}</a>
  {% endif %}
</td>
<td class="review-remove">
  {% if page %}{% include "admin/documents/revision/review_field.html" with field=form.DELETE name="Remove" %}{% endif %}
</td>
