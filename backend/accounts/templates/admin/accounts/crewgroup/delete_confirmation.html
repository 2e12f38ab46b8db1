{% extends "admin/delete_confirmation.html" %}

{% block consequence %}Its members leave the group, and keep their accounts.{% endblock %}
