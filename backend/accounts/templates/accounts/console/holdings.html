{% if holdings %}
    <table class="plain-table">
        <thead><tr><th>Document</th><th>In force</th><th>On the device</th><th>Status</th></tr></thead>
        <tbody>
            {% for holding in holdings %}
                <tr>
                    <td>{{ holding.document }}</td>
                    <td>{% if holding.revision_in_force %}Rev {{ holding.revision_in_force.version }}{% else %}None yet{% endif %}</td>
                    <td>{% for revision in holding.held_revisions %}Rev {{ revision.version }}{% if not forloop.last %}, {% endif %}{% empty %}None{% endfor %}</td>
                    <td>
                        {% if holding.is_current %}{% include "unfold/helpers/label.html" with text="Current" variant="success" %}
                        {% elif holding.held_revisions %}{% include "unfold/helpers/label.html" with text="Out of date" variant="danger" %}
                        {% else %}{% include "unfold/helpers/label.html" with text="Missing" variant="warning" %}{% endif %}
                    </td>
                </tr>
            {% endfor %}
        </tbody>
    </table>
{% else %}
    No manuals are assigned to this crew member.
{% endif %}
