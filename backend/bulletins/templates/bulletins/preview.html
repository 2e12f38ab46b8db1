{% extends "core/preview.html" %}
{% load compliance static %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'bulletins/preview.css' %}">
{% endblock %}

{% block phone_view %}{% include "bulletins/phone_view.html" %}{% endblock %}

{% block facts %}
    <dt>Level</dt>
    <dd>{{ bulletin.get_level_display }}{% if bulletin.level == "critical" %}, also announced by e-mail{% endif %}</dd>
    <dt>Acknowledgement</dt>
    <dd>{{ bulletin.requires_ack|yesno:"Required,Not required" }}</dd>
{% endblock %}

{% block cards %}{% acknowledgement_summary bulletin.id %}{% endblock %}
