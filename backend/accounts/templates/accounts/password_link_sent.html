{% extends "core/public_page.html" %}

{% block introduction %}
    If those details match an account, a link is on its way to its address. If nothing arrives in
    5 minutes, <a class="text-link" href="{% url 'forgot-password' %}">try again</a> or ask your
    company's administrator.
{% endblock %}
