{% extends "core/public_page.html" %}

{% block introduction %}
    {% if setup_key %}
        Scan this with an authenticator app, then enter the 6 digits that it shows.
    {% else %}
        Open your authenticator app and enter the 6 digits for Crewbinder.
    {% endif %}
{% endblock %}

{% block page %}
    {% if setup_key %}
        <div class="brand">
            <img src="{{ qr_code_uri }}" alt="QR code for your authenticator app">
            <p>Or type this key:<br><code class="copyable">{{ setup_key }}</code></p>
        </div>
    {% endif %}
    {% include "core/public_form.html" with submit_label="Continue" %}
    <form class="mt-6 text-center" method="post" action="{% url 'admin:logout' %}">
        {% csrf_token %}
        {% if not setup_key %}<p>Lost your phone? Ask an administrator to reset your authenticator.</p>{% endif %}
        <button class="text-link cursor-pointer mt-2">Sign out</button>
    </form>
{% endblock %}
