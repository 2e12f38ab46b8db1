{% extends "unfold/layouts/unauthenticated.html" %}
{% load static %}
{# A narrow page under the product's mark, for visitors who are not signed in. #}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block content %}
    <div class="brand">
        <img src="{% static 'core/mark.svg' %}" alt="" width="56" height="56">
        <h1>{% block heading %}{{ title }}{% endblock %}</h1>
        <p>{% block introduction %}{% endblock %}</p>
    </div>
    {% block page %}{% endblock %}
{% endblock %}
