{% extends "compliance/overview.html" %}

{% block search_fields %}
    <input class="record-input" type="search" name="q" value="{{ request.GET.q }}" placeholder="Name or username" aria-label="Name or username">
{% endblock %}

{% block subject_label %}Crew member{% endblock %}

{% block subject %}
    <a class="record-name" href="{{ entry.url }}">{{ entry.subject.name }}</a>
    <span class="record-detail">{{ entry.subject.get_crew_role_display }} · {{ entry.subject.username }}{% if not entry.subject.is_active %} · disabled{% endif %}</span>
{% endblock %}

{% block empty %}Nobody matches. Try part of a name or a username.{% endblock %}
