{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'documents/revision.css' %}">
  <link rel="stylesheet" href="{% static 'documents/review.css' %}">
{% endblock %}

{% block content %}
  {# Every button saves before it navigates. Save comes first, so that Enter presses it. #}
  <form method="post" class="review" novalidate>
    {% csrf_token %}
    {{ formset.management_form }}
    <input type="hidden" name="content_hash" value="{{ content_hash }}">

    <div class="page-heading review-heading">
      <h2>{{ revision }}</h2>
      {% component "unfold/components/button.html" with submit=1 size="md" variant="default" %}Save{% endcomponent %}
      {% component "unfold/components/button.html" with submit=1 size="md" name="next" value="revision" %}Done{% endcomponent %}
    </div>

    <nav class="review-tabs" aria-label="What to review">
      {% for other_tab in tabs %}
        <button name="next" value="{{ other_tab.name }}"{% if other_tab == tab %} aria-current="page"{% endif %}>{{ other_tab.title }}</button>
      {% endfor %}
    </nav>

    {% component "unfold/components/card.html" %}
      <p class="review-introduction">{% block introduction %}{% endblock %}</p>
      <div class="review-scroll">
        <table class="review-table">{% block table %}{% endblock %}</table>
      </div>

      <div class="review-footer">
        <p>
          {% if batch.has_other_pages %}Rows {{ batch.start_index }} to {{ batch.end_index }} of {{ batch.paginator.count }}.{% endif %}
          Save to get more empty rows.
        </p>
        {% if batch.has_other_pages %}
          <nav class="preview-pagination" aria-label="More rows">
            {% for number in batch_numbers %}
              {% if number == batch.number %}
                <strong aria-current="page">{{ number }}</strong>
              {% elif number == batch.paginator.ELLIPSIS %}
                <span>{{ number }}</span>
              {% else %}
                <button name="next" value="{{ number }}">{{ number }}</button>
              {% endif %}
            {% endfor %}
          </nav>
        {% endif %}
        {% component "unfold/components/button.html" with submit=1 size="md" variant="default" %}Save{% endcomponent %}
      </div>
    {% endcomponent %}
  </form>
{% endblock %}
