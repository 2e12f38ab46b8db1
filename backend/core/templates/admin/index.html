{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
    <div class="page-heading">
        <h2>{{ request.user.organization.name }}</h2>
        <p>Crew sign in to the app with the organization code <strong>{{ request.user.organization.code }}</strong>.</p>
    </div>

    {% for section in sidebar_navigation|slice:"1:" %}
        <h3 class="section-heading">{{ section.title }}</h3>
        <div class="tile-grid">
            {% for item in section.items %}
                <a class="tile" href="{{ item.link }}">
                    <span class="material-symbols-outlined tile-icon" aria-hidden="true">{{ item.icon }}</span>
                    {{ item.title }}
                </a>
            {% endfor %}
        </div>
    {% empty %}
        <p>Your account has no console permissions yet. Ask your administrator.</p>
    {% endfor %}
{% endblock %}
