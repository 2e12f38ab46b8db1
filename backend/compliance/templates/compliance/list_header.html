{% load compliance %}
{% include "compliance/navigation.html" %}
<div class="list-toolbar">
    <div class="page-heading">
        <h2>{{ selection.subject|default:"All assignments" }}</h2>
        {% if selection.item %}
            <p>{{ selection.item.type.label }} · published {{ selection.item.published_at }}{% if selection.item.withdrawn_at %} · withdrawn {{ selection.item.withdrawn_at }}{% endif %}</p>
        {% elif selection.user %}
            <p>{{ selection.user.get_crew_role_display }} · {{ selection.user.username }}{% if not selection.user.is_active %} · disabled{% endif %}</p>
        {% endif %}
        {% if cl.has_active_filters %}<p class="font-medium text-important">{{ cl|describe_active_filters }}</p>{% endif %}
    </div>
    <div class="list-toolbar-actions">
        {% include "core/export_links.html" %}
        {% if not day %}
            {% url "admin:compliance_assignmentevent_remind" as remind_url %}
            {% querystring request.GET p=None as query %}
            {% include "core/dialog_button.html" with url=remind_url|add:query label="Send reminders" %}
        {% endif %}
    </div>
</div>
{% if figures %}
    <nav class="record-figures" aria-label="Status">
        {% for figure in figures %}
            <a href="{{ figure.url }}" {% if figure.status == selection.status %}aria-current="true"{% endif %}>
                <strong class="figure{% if figure.status == 'overdue' and figure.count %} is-overdue{% endif %}">{{ figure.count|floatformat:"g" }}</strong>
                {{ figure.label }}
            </a>
        {% endfor %}
    </nav>
{% endif %}
