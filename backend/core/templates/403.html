{% extends "core/error_page.html" %}
{% block heading %}No access{% endblock %}
{% block explanation %}Your account has no permission for this. Ask your administrator.{% endblock %}
