{% extends "core/public_page.html" %}

{% block title %}Sign in | {{ site_title }}{% endblock %}
{% block heading %}{{ site_title }}{% endblock %}
{% block introduction %}Sign in to your organization's console.{% endblock %}
{% block page %}
    {% include "core/public_form.html" with submit_label="Sign in" %}
    <p class="mt-6 text-center"><a class="text-link" href="{% url 'forgot-password' %}">Forgot your password?</a></p>
    <p class="mt-2 text-center">Writing a safety report? <a class="text-link" href="{% url 'drafts:list' %}">Open your drafts</a></p>
{% endblock %}
