{% extends "admin/base_site.html" %}

{% block content %}
    <section class="panel">
        {% if action_list %}
            <table class="plain-table">
                <thead><tr><th>Time</th><th>By</th><th>What happened</th></tr></thead>
                <tbody>
                    {% for entry in action_list %}
                        <tr>
                            <td class="whitespace-nowrap">{{ entry.action_time }}</td>
                            <td>{{ entry.user.qualified_name }}</td>
                            <td>{{ entry.get_change_message }}</td>
                        </tr>
                    {% endfor %}
                </tbody>
            </table>
            {% if action_list.has_other_pages %}
                <nav class="button-row" aria-label="Pages">
                    {% if action_list.has_previous %}<a class="text-link" href="?{{ page_var }}={{ action_list.previous_page_number }}">Earlier</a>{% endif %}
                    {% if action_list.has_next %}<a class="text-link" href="?{{ page_var }}={{ action_list.next_page_number }}">Later</a>{% endif %}
                </nav>
            {% endif %}
        {% else %}
            <p>Nobody has changed this {{ opts.verbose_name }} on its console page yet.</p>
        {% endif %}
        {% if perms.audit.view_auditentry %}
            <p class="mt-4">The <a class="text-link" href="{% url 'admin:audit_auditentry_changelist' %}">audit log</a> also has imports, approvals and what your server's operator did.</p>
        {% endif %}
    </section>
{% endblock %}
