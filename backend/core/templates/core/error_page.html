{% load static %}<!DOCTYPE html>
{# Django renders an error page without a request, so it cannot use the console's layout. #}
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Crewbinder</title>
    <style>body { font: 16px/1.5 system-ui, sans-serif; margin: 25vh auto 0; max-width: 28rem; padding: 0 16px; text-align: center; }</style>
</head>
<body>
    <img src="{% static 'core/mark.svg' %}" alt="Crewbinder" width="56" height="56">
    <h1>{% block heading %}{% endblock %}</h1>
    <p>{% block explanation %}{% endblock %}</p>
    <p><a href="{% url 'admin:index' %}">Go to the console</a></p>
</body>
</html>
