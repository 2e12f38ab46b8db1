{% extends "compliance/overview.html" %}

{% block search_fields %}
    <input class="record-input" type="search" name="q" value="{{ request.GET.q }}" placeholder="Title" aria-label="Title">
    <select class="record-input" name="type" aria-label="Type">
        <option value="">All types</option>
        {% for value, label in types %}<option value="{{ value }}" {% if value == request.GET.type %}selected{% endif %}>{{ label }}s</option>{% endfor %}
    </select>
{% endblock %}

{% block subject_label %}Item{% endblock %}

{% block subject %}
    <a class="record-name" href="{{ entry.url }}">{{ entry.subject.title }}</a>
    <span class="record-detail">{{ entry.subject.type.label }} · published {{ entry.subject.published_at|date }}{% if entry.subject.withdrawn_at %} · withdrawn {{ entry.subject.withdrawn_at|date }}{% endif %}</span>
{% endblock %}

{% block empty %}
    {% if request.GET.q or request.GET.type %}No item matches. Try another title or type.
    {% elif day %}Nothing had been published to crew by this date.
    {% else %}Courses appear here once they are published, and so do revisions and bulletins that crew must acknowledge.{% endif %}
{% endblock %}
