{% extends "core/error_page.html" %}
{% block heading %}Page not found{% endblock %}
{% block explanation %}The address is wrong, or the item no longer exists.{% endblock %}
