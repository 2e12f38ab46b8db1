{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'reports/reports.css' %}">
    <link rel="stylesheet" href="{% static 'reports/review.css' %}">
    <script src="{% static 'reports/unsaved-text.js' %}" defer></script>
{% endblock %}

{% block content %}
    <div class="page-heading report-heading">
        <h2>{{ report.get_type_display }} {{ report.reference }}</h2>
        {% include "reports/console/status_labels.html" %}
    </div>

    <div class="report-layout">
        <div class="report-column">
            {% component "unfold/components/card.html" with title="What happened" %}
                <p class="report-text">{{ report.narrative }}</p>
                {% if report.photos %}
                    <div class="photo-grid">
                        {% for photo in report.photos %}
                            {% url "admin:reports_report_photo" report.id photo.key as photo_url %}
                            <a href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="Photo {{ forloop.counter }}"></a>
                        {% endfor %}
                    </div>
                {% endif %}
                <dl class="report-facts">
                    {% for label, value in facts.items %}
                        <div><dt>{{ label }}</dt><dd>{{ value|default:"–" }}</dd></div>
                    {% endfor %}
                </dl>
            {% endcomponent %}
            {% include "reports/console/thread.html" with form=forms.reply %}
            {% include "reports/console/outcome.html" with form=forms.close %}
        </div>

        <div class="report-column">
            {% if report.is_confidential %}{% include "reports/console/identity.html" with form=forms.reveal %}{% endif %}
            {% component "unfold/components/card.html" with title="Status" %}
                <dl class="fact-list">
                    <dt>Received</dt>
                    <dd>{{ report.received_at|date:reporter_time_format }}</dd>
                    <dt>Under review</dt>
                    <dd>{{ report.review_started_at|default:"–" }}</dd>
                    <dt>Closed</dt>
                    <dd>{% if report.closed_at %}{{ report.closed_at }} by {{ report.closed_by }}{% else %}–{% endif %}</dd>
                </dl>
                {% if can_review and report.status == "submitted" %}
                    <form method="post">
                        {% include "reports/console/action_button.html" with action="start_review" button_label="Start review" %}
                    </form>
                {% endif %}
            {% endcomponent %}
            {% include "reports/console/assessment.html" with form=forms.assess %}
        </div>
    </div>
{% endblock %}
