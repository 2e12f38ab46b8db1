{% extends "core/public_page.html" %}

{% block heading %}{% if view.account %}{{ title }}{% else %}This link no longer works{% endif %}{% endblock %}

{% block introduction %}
    {% if view.account %}
        Enter the password of <strong>{{ view.account.username }}</strong> to send its password links to
        <strong class="copyable">{{ view.account.pending_email }}</strong>.
        Continue only if you alone can read that mailbox.
    {% else %}
        It was used already or has expired. Ask your administrator to send a new one.
    {% endif %}
{% endblock %}

{% block page %}
    {% if view.account %}{% include "core/public_form.html" with submit_label="Confirm address" %}{% endif %}
{% endblock %}
