{% load unfold %}
{% component "unfold/components/card.html" with title="Feedback" %}
    <ol class="thread">
        {% for message in thread %}
            <li data-author="{{ message.author }}">
                <small>
                    {% if message.officer %}
                        {{ message.officer }} · {{ message.received_at }}
                    {% else %}
                        {{ reporter_label }} · {{ message.received_at|date:reporter_time_format }}
                    {% endif %}
                </small>
                <p class="report-text">{{ message.body }}</p>
            </li>
        {% empty %}
            <li>No messages.{% if can_review %} The reporter reads your reply in the app, signed “Safety Department”.{% endif %}</li>
        {% endfor %}
    </ol>
    {# A reply that was refused because the report closed meanwhile stays on the page. #}
    {% if can_review or form.is_bound %}
        <form method="post" class="mt-6" data-guard-unsaved{% if form.is_bound %} data-is-unsaved{% endif %}>
            {% include "unfold/helpers/field.html" with field=form.body %}
            {% if can_review %}{% include "reports/console/action_button.html" with action="reply" button_label="Send reply" %}{% endif %}
        </form>
    {% endif %}
{% endcomponent %}
