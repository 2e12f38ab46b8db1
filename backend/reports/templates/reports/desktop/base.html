{% extends "unfold/layouts/skeleton.html" %}
{% load static unfold %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block extrastyle %}
    <link rel="stylesheet" href="{% static 'reports/reports.css' %}">
    <link rel="stylesheet" href="{% static 'reports/drafts.css' %}">
{% endblock %}

{% block base %}
    <header class="drafts-header">
        <a href="{% url 'drafts:list' %}">
            <img src="{% static 'core/mark.svg' %}" alt="" width="36" height="36">
            <span><strong>{{ site_title }}</strong>{{ view.user.organization.name }}</span>
        </a>
        <form method="post" action="{% url 'drafts:sign-out' %}">
            {% csrf_token %}
            <span>{{ view.user.name }}</span>
            {% component "unfold/components/button.html" with submit=1 size="md" variant="default" %}Sign out{% endcomponent %}
        </form>
    </header>
    <main class="drafts-page">
        <div role="status">{% include "unfold/helpers/messages.html" %}</div>
        {% block content %}{% endblock %}
    </main>
{% endblock %}
