{% extends "core/error_page.html" %}
{% block heading %}Something went wrong{% endblock %}
{% block explanation %}The server could not finish the request. Try again in a moment.{% endblock %}
