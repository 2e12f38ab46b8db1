{% load unfold %}
{% if assigned_count %}
    {% url "admin:compliance_assignmentevent_changelist" as list_url %}
    {% component "unfold/components/card.html" with title=title class="mb-6" %}
        <div class="stack">
            <p><strong class="figure">{{ acknowledged_count }} of {{ assigned_count }}</strong> {{ verb }}</p>
            <progress class="progress-bar" value="{{ acknowledged_count }}" max="{{ assigned_count }}" aria-label="{{ verb|capfirst }}"></progress>
            {% if outstanding_users %}
                <h3 class="font-semibold text-important">Not {{ verb }} yet</h3>
                <ul class="divided-list">
                    {% for user in outstanding_users %}
                        <li><span class="text-important">{{ user.name }}</span> {{ user.get_crew_role_display }}</li>
                    {% endfor %}
                </ul>
            {% endif %}
            {% if outstanding_count > outstanding_users|length %}
                <a class="text-link" href="{{ list_url }}?target_id={{ target_id }}&amp;status=incomplete">See all {{ outstanding_count }}</a>
            {% endif %}
            <a class="text-link" href="{{ list_url }}?target_id={{ target_id }}">See the full record</a>
        </div>
    {% endcomponent %}
{% endif %}
