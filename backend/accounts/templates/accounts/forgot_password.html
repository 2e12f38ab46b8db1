{% extends "core/public_page.html" %}

{% block introduction %}We e-mail you a link at which you choose a new one.{% endblock %}
{% block page %}{% include "core/public_form.html" with submit_label="Send link" %}{% endblock %}
