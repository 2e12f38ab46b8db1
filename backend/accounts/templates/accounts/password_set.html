{% extends "core/public_page.html" %}

{% block introduction %}
    Open the Crewbinder app and sign in. Office staff can
    <a class="text-link" href="{% url 'admin:index' %}">open the console</a>.
{% endblock %}
