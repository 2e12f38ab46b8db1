{% load unfold %}

<section id="revision-changes" aria-label="What changed"
  {% if revision.status == "rendering" or base_revision and not change_list %}
    hx-get="{% url 'admin:documents_revision_overview' revision.id %}" hx-trigger="every 1s"
    hx-select="#revision-changes" hx-swap="outerHTML"
  {% endif %}>
  {% if base_revision %}
    <div class="mt-6">
      {% component "unfold/components/card.html" with title="What changed since Rev "|add:base_revision.version %}
        {% if is_delayed %}
          <p role="alert">The comparison was interrupted and will be tried again. Crew receive the list once it is ready, also after publishing.</p>
        {% elif not change_list %}
          <p role="status">Comparing the two revisions…</p>
        {% elif not change_list.sections %}
          <p>No changes found. Running headers, footers, page numbers and reflowed text do not count.</p>
        {% else %}
          <p>
            {% if change_list.isRewritten %}<strong class="text-important">Largely rewritten.</strong>{% endif %}
            {{ change_list.changedPageCount }} page{{ change_list.changedPageCount|pluralize }} changed. Crew see this list, with changed numbers first.
          </p>
          <div class="change-sections">
            {% for section in change_list.sections %}
              <details {{ change_list.isRewritten|yesno:",open" }}>
                <summary>
                  <strong class="text-important">{{ section.title|default:"Other pages" }}</strong>
                  · {{ section.changes|length }} change{{ section.changes|length|pluralize }}
                </summary>
                <ul>
                  {% for change in section.changes %}
                    <li>
                      <a href="{% url 'admin:documents_revision_page' revision.id change.sha256 %}" target="_blank">Page {{ change.label }}</a>
                      <p>
                        {% if change.kind == "figure" %}A figure is new or changed.{% elif change.kind == "removedFigure" %}A figure was removed.{% endif %}
                        {% for segment in change.segments %}{% if segment.kind == "removed" %}<del>{{ segment.text }}</del>{% elif segment.kind == "added" %}<ins>{{ segment.text }}</ins>{% else %}{{ segment.text }}{% endif %}{% endfor %}
                      </p>
                    </li>
                  {% endfor %}
                </ul>
              </details>
            {% endfor %}
          </div>
        {% endif %}
      {% endcomponent %}
    </div>
  {% endif %}
</section>
