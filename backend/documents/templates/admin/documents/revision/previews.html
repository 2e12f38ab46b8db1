{% load changes unfold %}

{% change_list revision %}

<section id="revision-previews" class="mt-6" aria-label="Page preview">
  {% if previews %}
    {% component "unfold/components/card.html" with title="Pages as crew see them" %}
      <div class="page-previews">
        {% for page in previews %}
          {% url "admin:documents_revision_page" revision.id page.sha256 as image_url %}
          <figure>
            <a href="{{ image_url }}" target="_blank">
              <img src="{{ image_url }}" alt="Page {{ page.label }}" width="{{ page.width }}" height="{{ page.height }}" loading="lazy">
            </a>
            <figcaption>
              <strong class="text-important">{{ page.page }}</strong>
              {% if page.label != page.page|stringformat:"d" %}<span class="truncate">· {{ page.label }}</span>{% endif %}
              {% if not page.hasText and not page.isBlank %}
                {% include "unfold/helpers/label.html" with text="Not searchable" variant="warning" size="md" %}
              {% endif %}
            </figcaption>
          </figure>
        {% endfor %}
      </div>

      {% if previews.has_other_pages %}
        <nav class="preview-pagination" aria-label="More pages" hx-target="#revision-previews"
          hx-select="#revision-previews" hx-swap="outerHTML show:top">
          {% for number in preview_numbers %}
            {% if number == previews.number %}
              <strong aria-current="page">{{ number }}</strong>
            {% elif number == previews.paginator.ELLIPSIS %}
              <span>{{ number }}</span>
            {% else %}
              <a href="?previews={{ number }}" hx-get="{% url 'admin:documents_revision_overview' revision.id %}?previews={{ number }}">{{ number }}</a>
            {% endif %}
          {% endfor %}
        </nav>
      {% endif %}
    {% endcomponent %}
  {% endif %}
</section>
