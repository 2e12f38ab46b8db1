{% extends "reports/desktop/base.html" %}
{% load unfold %}

{% block content %}
    <div class="page-heading mb-6">
        <h2>{{ title }}</h2>
        <p>Its text and photos are removed here and from the app. This cannot be undone.</p>
    </div>
    <div class="tile">{% include "reports/desktop/draft_summary.html" %}</div>
    <form method="post" class="button-row">
        {% csrf_token %}
        <input type="hidden" name="base_version" value="{{ draft.version }}">
        {% component "unfold/components/button.html" with submit=1 size="md" variant="danger" %}Delete draft{% endcomponent %}
        {% url "drafts:edit" draft.id as edit_url %}
        {% component "unfold/components/button.html" with href=edit_url size="md" variant="default" %}Keep it{% endcomponent %}
    </form>
{% endblock %}
