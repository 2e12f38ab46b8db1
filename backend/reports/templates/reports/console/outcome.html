{% load unfold %}
{% if report.outcome or can_review %}
    {% component "unfold/components/card.html" with title="Closure" %}
        {% if report.outcome %}<p class="report-text">{{ report.outcome }}</p>{% endif %}
        {% if can_review or form.is_bound %}
            <form method="post" data-guard-unsaved{% if form.is_bound %} data-is-unsaved{% endif %}>
                {% include "unfold/helpers/field.html" with field=form.outcome %}
                {% if can_review %}{% include "reports/console/action_button.html" with action="close" button_label="Close report" button_variant="default" %}{% endif %}
            </form>
        {% endif %}
    {% endcomponent %}
{% endif %}
