{% load unfold %}
{% component "unfold/components/card.html" with title="Reporter's identity" %}
    {% if revealed_reporter %}
        <div class="report-notice" data-tone="caution" role="status">
            <span class="material-symbols-outlined" aria-hidden="true">lock_open</span>
            <div>
                <strong>{{ revealed_reporter.name }}</strong>
                {{ revealed_reporter.username }} · {{ revealed_reporter.get_crew_role_display }}.
                Shown this once. Keep it out of the thread and the outcome.
            </div>
        </div>
    {% else %}
        <div class="report-notice" data-tone="confidential">
            <span class="material-symbols-outlined" aria-hidden="true">lock</span>
            <div>
                <strong>Name and crew role are withheld</strong>
                Only an identity custodian can reveal them, and the reporter is told.
            </div>
        </div>
    {% endif %}

    {% for reveal in report.identity_reveals.all %}
        <div class="reveal-entry">
            Revealed by <strong>{{ reveal.revealed_by }}</strong> on {{ reveal.revealed_at }}
            {# A reason may name the reporter, so other staff do not see it. #}
            {% if can_reveal %}<p class="report-text">{{ reveal.reason }}</p>{% endif %}
        </div>
    {% endfor %}

    {% if can_reveal and not revealed_reporter %}
        <form method="post" class="mt-6" autocomplete="off">
            {% include "unfold/helpers/field.html" with field=form.reason %}
            {% include "reports/console/action_button.html" with action="reveal" button_label="Reveal reporter" button_variant="danger" %}
        </form>
    {% endif %}
{% endcomponent %}
