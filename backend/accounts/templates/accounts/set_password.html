{% extends "core/public_page.html" %}

{% block heading %}{% if validlink %}{{ title }}{% else %}This link no longer works{% endif %}{% endblock %}

{% block introduction %}
    {% if validlink %}
        You sign in with the organization code <strong>{{ form.user.organization.code }}</strong>
        and the username <strong>{{ form.user.username }}</strong>.
        Password links go to <strong class="copyable">{{ form.user.email }}</strong>. If that is not
        your own address, have it corrected first.
    {% else %}
        It was used already or has expired. <a class="text-link" href="{% url 'forgot-password' %}">Get a new one</a>.
    {% endif %}
{% endblock %}

{% block page %}
    {% if validlink %}{% include "core/public_form.html" with submit_label="Set password" %}{% endif %}
{% endblock %}
