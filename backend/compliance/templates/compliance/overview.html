{% extends "admin/base_site.html" %}
{% load unfold %}

{% block extrastyle %}{{ block.super }}{{ media.css }}{% endblock %}

{% block content %}
    {% include "compliance/navigation.html" %}
    <section class="record-panel">
        <form class="record-search" method="get" role="search">
            {% if day %}<input type="hidden" name="as_of" value="{{ day.isoformat }}">{% endif %}
            {% block search_fields %}{% endblock %}
            {% component "unfold/components/button.html" with submit=1 variant="default" %}Search{% endcomponent %}
        </form>
        {% if entries %}
            <div class="record-scroll">
                <table class="record-table">
                    <thead>
                        <tr>
                            <th scope="col">{% block subject_label %}{% endblock %}</th>
                            <th scope="col">Progress</th>
                            {% for label in figure_labels %}<th scope="col" class="is-numeric">{{ label }}</th>{% endfor %}
                        </tr>
                    </thead>
                    <tbody>
                        {% for entry in entries %}
                            <tr>
                                <th scope="row">{% block subject %}{% endblock %}</th>
                                <td>{% if entry.counts.assigned %}<progress class="progress-bar" value="{{ entry.counts.completed }}" max="{{ entry.counts.assigned }}" aria-label="Completed"></progress>{% else %}Nothing assigned{% endif %}</td>
                                {% for figure in entry.figures %}
                                    <td class="is-numeric"><a class="{% if figure.status == 'overdue' and figure.count %}is-overdue{% endif %}" href="{{ figure.url }}" aria-label="{{ figure.count }} {{ figure.label|lower }}">{{ figure.count|floatformat:"g" }}</a></td>
                                {% endfor %}
                            </tr>
                        {% endfor %}
                    </tbody>
                </table>
            </div>
            <nav class="record-pages" aria-label="Pages">
                <span>{{ page.start_index|floatformat:"g" }} to {{ page.end_index|floatformat:"g" }} of {{ page.paginator.count|floatformat:"g" }}</span>
                {% if page.has_previous %}<a class="text-link" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
                {% if page.has_next %}<a class="text-link" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
            </nav>
        {% else %}
            <p class="record-empty">{% block empty %}{% endblock %}</p>
        {% endif %}
    </section>
{% endblock %}
