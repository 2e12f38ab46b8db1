{% extends "reports/desktop/base.html" %}

{% block content %}
    <div class="page-heading">
        <h2>{{ title }}</h2>
        <p>Only you can see your drafts. Start one here or in the app, and finish it on either.</p>
    </div>

    <h3 class="section-heading">New report</h3>
    <div class="tile-grid">
        {% include "reports/desktop/type_tile.html" with type="safety" icon="flag" label="Safety report" hint="Something happened" %}
        {% include "reports/desktop/type_tile.html" with type="hazard" icon="warning" label="Hazard report" hint="Something could happen" %}
        {% include "reports/desktop/type_tile.html" with type="confidential" icon="lock" label="Confidential report" hint="Your name is withheld" %}
    </div>

    <h3 class="section-heading">Your drafts</h3>
    <div class="stack">
        {% for draft in drafts %}
            <a class="tile" href="{% url 'drafts:edit' draft.id %}">{% include "reports/desktop/draft_summary.html" %}</a>
        {% empty %}
            <div class="drafts-empty">
                <span class="material-symbols-outlined report-icon" aria-hidden="true">edit_square</span>
                <strong>No drafts</strong>
                A draft from your phone appears here once the app has synced. Submitted reports are in the app.
            </div>
        {% endfor %}
    </div>
{% endblock %}
