{% extends "core/public_page.html" %}

{% block introduction %}Sign in as you do in the Crewbinder app, to start a safety report or finish one from your phone.{% endblock %}
{% block page %}
    {% include "core/public_form.html" with submit_label="Sign in" %}
    <p class="mt-6 text-center"><a class="text-link" href="{% url 'forgot-password' %}">Forgot your password?</a></p>
{% endblock %}
