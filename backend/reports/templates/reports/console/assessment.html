{% load unfold %}
{% component "unfold/components/card.html" with title="Assessment" %}
    {% if can_review %}
        <form method="post" data-guard-unsaved>
            {% include "unfold/helpers/field.html" with field=form.category %}
            <table class="risk-matrix">
                <caption>Risk: likelihood by severity</caption>
                <tr>
                    <td></td>
                    {% for severity in risk_matrix.severities %}<th scope="col">{{ severity }}</th>{% endfor %}
                </tr>
                {% for row in risk_matrix.rows %}
                    <tr>
                        <th scope="row">{{ row.label }}</th>
                        {% for cell in row.cells %}
                            <td>
                                <label data-tone="{{ cell.tolerability }}">
                                    <input type="radio" name="risk_rating" value="{{ cell.rating }}" aria-label="{{ cell.rating }}: {{ row.label }}, {{ cell.severity }}, {{ cell.tolerability }}"{% if cell.rating == form.risk_rating.value %} checked{% endif %}>
                                    {{ cell.rating }}
                                </label>
                            </td>
                        {% endfor %}
                    </tr>
                {% endfor %}
            </table>
            <p class="report-labels">
                <span class="report-label" data-tone="intolerable">Intolerable</span>
                <span class="report-label" data-tone="tolerable">Tolerable</span>
                <span class="report-label" data-tone="acceptable">Acceptable</span>
            </p>
            {% include "unfold/helpers/form_errors.html" with errors=form.risk_rating.errors %}
            {% include "reports/console/action_button.html" with action="assess" button_label="Save assessment" button_variant="default" %}
        </form>
    {% else %}
        <dl class="fact-list">
            <dt>Category</dt>
            <dd>{{ report.get_category_display|default:"–" }}</dd>
            <dt>Risk</dt>
            <dd>{{ report.get_risk_rating_display|default:"–" }}</dd>
        </dl>
    {% endif %}
{% endcomponent %}
