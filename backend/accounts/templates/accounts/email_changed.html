{% extends "core/public_page.html" %}

{% block introduction %}Password links and critical bulletins now go to it. Your devices stay signed in.{% endblock %}
