{% load unfold %}
{% with additions=plan.additions updates=plan.updates %}
    <form class="panel" method="post">
        <dl class="fact-list">
            <dt>New accounts</dt><dd>{{ additions|length }}{% if additions %}. Each active one is invited by e-mail{% endif %}</dd>
            <dt>Changed accounts</dt><dd>{{ updates|length }}</dd>
            <dt>Unchanged accounts</dt><dd>{{ plan.unchanged_count }}</dd>
            {% if plan.new_groups %}<dt>New groups</dt><dd>{{ plan.new_groups|slice:row_limit|join:", " }}</dd>{% endif %}
            {% if plan.ignored_headings %}<dt>Ignored columns</dt><dd>{{ plan.ignored_headings|join:", " }}</dd>{% endif %}
        </dl>
        {% if crew_import %}
            {% csrf_token %}
            <input type="hidden" name="import_id" value="{{ crew_import.pk }}">
            <div class="button-row">
                {% component "unfold/components/button.html" with submit=1 %}Import {{ plan.changes|length }} account{{ plan.changes|pluralize }}{% endcomponent %}
            </div>
        {% else %}
            <p class="mt-4">The accounts already match this file, so there is nothing to import.</p>
        {% endif %}
    </form>

    {% if updates %}
        <section class="panel">
            <h3>Changed accounts{% if updates|length > row_limit %} (the first {{ row_limit }}){% endif %}</h3>
            <table class="plain-table">
                <thead><tr><th>Line</th><th>Account</th><th>Changes</th></tr></thead>
                <tbody>
                    {% for change in updates|slice:row_limit %}
                        <tr>
                            <td>{{ change.line }}</td>
                            <td>{{ change.user.qualified_name }}</td>
                            <td>{{ change.differences|join:"<br>" }}</td>
                        </tr>
                    {% endfor %}
                </tbody>
            </table>
        </section>
    {% endif %}

    {% if additions %}
        <section class="panel">
            <h3>New accounts{% if additions|length > row_limit %} (the first {{ row_limit }}){% endif %}</h3>
            <table class="plain-table">
                <thead><tr><th>Line</th><th>Name</th><th>Username</th><th>E-mail</th><th>Crew role</th><th>Groups</th></tr></thead>
                <tbody>
                    {% for change in additions|slice:row_limit %}
                        <tr>
                            <td>{{ change.line }}</td>
                            <td>{{ change.user.name }}{% if not change.user.is_active %} (disabled){% endif %}</td>
                            <td>{{ change.user.username }}</td>
                            <td>{{ change.user.email }}</td>
                            <td>{{ change.user.get_crew_role_display }}</td>
                            <td>{{ change.groups|join:", " }}</td>
                        </tr>
                    {% endfor %}
                </tbody>
            </table>
        </section>
    {% endif %}
{% endwith %}
