{% extends "core/preview.html" %}
{% load static %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'newsletters/preview.css' %}">
{% endblock %}

{% block phone_view %}
    <h2>{{ newsletter.title }}</h2>
    {% if newsletter.subtitle %}<small>{{ newsletter.subtitle }}</small>{% endif %}

    <div class="metric-grid">
        {% for metric in newsletter.metrics.all %}
            <p><strong>{{ metric.get_value_text }}<span>{{ metric.unit }}</span></strong><small>{{ metric.label }}</small></p>
        {% endfor %}
    </div>

    {% for chart in charts %}{% include "newsletters/chart.html" %}{% endfor %}

    {% for bulletin in featured_bulletins %}
        {% if forloop.first %}<h3>Featured alert{{ featured_bulletins|pluralize }}</h3>{% endif %}
        <p class="preview-card"><strong>{{ bulletin.title }}</strong><small>{{ bulletin.get_level_display }} bulletin</small></p>
    {% endfor %}

    {% for article in newsletter.articles.all %}
        <h3>{{ article.heading }}</h3>
        {# RichTextField sanitized it when it was saved. #}
        <div class="rich-text">{{ article.body|safe }}</div>
    {% endfor %}
{% endblock %}

{% block facts %}
    {% if newsletter.published_at %}
        <dt>Opened by</dt>
        <dd>{{ newsletter.reads.count }}</dd>
    {% endif %}
    {% if newsletter.status == "published" %}
        <dt>Corrections</dt>
        <dd>Reach crew as soon as you save</dd>
    {% endif %}
{% endblock %}
