{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'dashboard/dashboard.css' %}">{% endblock %}

{% block content %}
    <div class="dashboard">
        <header class="list-toolbar">
            <div class="page-heading">
                <h2>{{ request.user.organization.name }}</h2>
                <p>{% now "l j F Y" %} · Crew sign in with the organization code <strong class="text-important">{{ request.user.organization.code }}</strong></p>
            </div>
            <div class="list-toolbar-actions">
                {% if perms.accounts.add_user %}
                    {% url "admin:accounts_user_add" as url %}
                    {% component "unfold/components/button.html" with href=url variant="default" %}New account{% endcomponent %}
                {% endif %}
                {% if perms.documents.add_revision %}
                    {% url "admin:documents_revision_add" as url %}
                    {% component "unfold/components/button.html" with href=url variant="default" %}Revise a manual{% endcomponent %}
                {% endif %}
                {% if perms.bulletins.add_bulletin %}
                    {% url "admin:bulletins_bulletin_add" as url %}
                    {% component "unfold/components/button.html" with href=url %}New bulletin{% endcomponent %}
                {% endif %}
            </div>
        </header>

        {% if reports.emergency_count %}
            <a class="dashboard-alert" href="{{ reports.emergency_url }}">
                <span class="material-symbols-outlined" aria-hidden="true">emergency_home</span>
                {{ reports.emergency_count }} emergency report{{ reports.emergency_count|pluralize:" is,s are" }} open
                <span class="material-symbols-outlined ml-auto" aria-hidden="true">chevron_right</span>
            </a>
        {% endif %}

        <div class="dashboard-figures">
            {% if compliance %}
                {% include "dashboard/figure.html" with label="Outstanding acknowledgements" count=compliance.acknowledgements.outstanding url=compliance.acknowledgements.outstanding_url icon="fact_check" accent="blue" only %}
                {% include "dashboard/figure.html" with label="Overdue acknowledgements" count=compliance.acknowledgements.overdue url=compliance.acknowledgements.overdue_url icon="schedule" accent="sky" is_alarming=True only %}
                {% include "dashboard/figure.html" with label="Overdue training" count=compliance.training.overdue url=compliance.training.overdue_url icon="school" accent="violet" is_alarming=True only %}
            {% endif %}
            {% if reports %}
                {% include "dashboard/figure.html" with label="Open reports" count=reports.open_count url=reports.open_url icon="flag" accent="teal" only %}
            {% endif %}
            {% if devices %}
                {% include "dashboard/figure.html" with label=devices.label count=devices.count url=devices.url icon="sync_problem" accent="slate" only %}
            {% endif %}
        </div>

        {% if reports %}
            <div class="dashboard-row">
                {% include "dashboard/trend.html" %}
                {% include "dashboard/ages.html" %}
            </div>
        {% endif %}

        {% if compliance %}
            <div class="dashboard-row">
                {% include "dashboard/items.html" with heading="Waiting for acknowledgement" summary=compliance.acknowledgements empty_text="No revision or bulletin is waiting." only %}
                {% include "dashboard/items.html" with heading="Training to complete" summary=compliance.training empty_text="No course is waiting." only %}
            </div>
        {% endif %}

        {% if not compliance and not reports %}
            <div class="tile-grid">
                {% for section in sidebar_navigation|slice:"1:" %}
                    {% for item in section.items %}
                        <a class="tile" href="{{ item.link }}">
                            <span class="material-symbols-outlined tile-icon" aria-hidden="true">{{ item.icon }}</span>
                            {{ item.title }}
                        </a>
                    {% endfor %}
                {% empty %}
                    <p>Your account has no console permissions yet. Ask your administrator.</p>
                {% endfor %}
            </div>
        {% endif %}
    </div>
{% endblock %}
