{% extends "admin/base_site.html" %}

{% block content %}
    <div class="page-heading">
        <h2>Identity custodians</h2>
        <p>A custodian can reveal who filed a confidential report. One verified administrator asks, under an account's Roles, and another approves here.</p>
    </div>

    <div class="panel-list">
        <section class="panel">
            <h3>Verified administrators</h3>
            <p class="text-important">{{ verified_administrators|join:", "|default:"None yet" }}</p>
            <p class="mt-2">
                {% if verified_administrators|length < 2 %}Appointing a custodian takes two.{% endif %}
                Only your server's operator can verify an administrator, so that nobody approves their own request from a second account.
            </p>
        </section>

        {% for entry in custodian_requests %}
            <section class="panel" aria-label="{{ entry.user.name }}">
                <dl class="fact-list">
                    <dt>Account</dt><dd>{{ entry.user.qualified_name }}</dd>
                    <dt>E-mail address</dt><dd>{{ entry.user.email }}</dd>
                    <dt>Requested by</dt><dd>{{ entry.requested_by.qualified_name }}, {{ entry.requested_at }}</dd>
                </dl>
                {% url "admin:accounts_custodianrequest_approve" entry.pk as approve_url %}
                {% url "admin:accounts_custodianrequest_decline" entry.pk as decline_url %}
                {% if request.user == entry.user or request.user == entry.requested_by or not request.user.is_operator_verified %}
                    <p class="mt-4">This waits for a verified administrator who is neither the requester nor the account's owner.</p>
                {% endif %}
                <div class="button-row">
                    {% if request.user == entry.requested_by %}
                        {% include "core/dialog_button.html" with url=decline_url label="Cancel request" button_variant="default" %}
                    {% elif request.user != entry.user %}
                        {% if request.user.is_operator_verified %}{% include "core/dialog_button.html" with url=approve_url label="Approve" %}{% endif %}
                        {% include "core/dialog_button.html" with url=decline_url label="Decline" button_variant="default" %}
                    {% endif %}
                </div>
            </section>
        {% empty %}
            <p class="panel">Nothing waits for approval. <a class="text-link" href="{% url 'admin:accounts_user_changelist' %}?role=identity_custodian">See the current custodians</a>.</p>
        {% endfor %}
    </div>
{% endblock %}
