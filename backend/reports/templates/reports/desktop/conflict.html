{% load unfold %}
<section class="draft-conflict" role="alert">
    <div class="report-notice" data-tone="caution">
        <span class="material-symbols-outlined" aria-hidden="true">sync_problem</span>
        <div>
            <strong>{{ conflict.message }}</strong>
            What you typed here is not saved yet.
            {% if draft %}Choose the version to keep.{% else %}You can keep it as a new draft, and add its photos again.{% endif %}
        </div>
    </div>

    {% if differences and not conflict.report.is_deleted %}
        <table>
            <tr>
                <td></td>
                <th scope="col">Mine, on this page</th>
                <th scope="col">{% include "reports/desktop/last_save.html" with report=conflict.report %}</th>
            </tr>
            {% for difference in differences %}
                <tr>
                    <th scope="row">{{ difference.label }}</th>
                    <td class="report-text">{{ difference.typed_value|default:"–" }}</td>
                    <td class="report-text">{{ difference.stored_value|default:"–" }}</td>
                </tr>
            {% endfor %}
        </table>
    {% endif %}

    <div class="button-row">
        {% if draft %}
            {% component "unfold/components/button.html" with submit=1 size="md" %}Keep mine{% endcomponent %}
            {% component "unfold/components/button.html" with submit=1 size="md" variant="default" name="action" value="discard" %}Use the other version{% endcomponent %}
        {% else %}
            {% component "unfold/components/button.html" with submit=1 size="md" name="action" value="copy" %}Keep as a new draft{% endcomponent %}
            {% component "unfold/components/button.html" with submit=1 size="md" variant="default" name="action" value="discard" %}Discard my changes{% endcomponent %}
        {% endif %}
    </div>
</section>
