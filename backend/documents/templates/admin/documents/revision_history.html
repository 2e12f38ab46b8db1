{% load unfold %}

{% if revision_rows is not None %}
  <section class="mb-6" aria-label="Revisions">
    {% component "unfold/components/card.html" with title="Revisions" %}
      {% if not revision_rows %}
        <p>No revisions yet. Crew see this document once you upload and publish its first revision.</p>
      {% endif %}
      <ul class="revision-history">
        {% for revision, status_variant in revision_rows %}
          <li>
            <a class="font-semibold text-link" href="{% url 'admin:documents_revision_change' revision.id %}">Rev {{ revision.version }}</a>
            <span>{% include "unfold/helpers/label.html" with text=revision.get_status_display variant=status_variant %}</span>
            <span>Effective {{ revision.effective_date }}</span>
            <span class="truncate">{{ revision.summary }}</span>
          </li>
        {% endfor %}
      </ul>
    {% endcomponent %}
  </section>
{% endif %}
