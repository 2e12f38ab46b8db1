<section class="dashboard-panel">
    <header>
        <h3>{{ heading }}</h3>
        {% if summary.entries %}<a class="text-link" href="{{ summary.outstanding_url }}">See all {{ summary.outstanding|floatformat:"g" }}</a>{% endif %}
    </header>
    {% if summary.entries %}
        <ul class="waiting-items">
            {% for entry in summary.entries %}
                <li>
                    <a href="{{ entry.outstanding_url }}">
                        <strong>{{ entry.item.title }}</strong>
                        {{ entry.outstanding|floatformat:"g" }} outstanding · published {{ entry.item.published_at|date }}
                    </a>
                    {% if entry.overdue %}<a class="overdue-badge accent-red" href="{{ entry.overdue_url }}">{{ entry.overdue|floatformat:"g" }} overdue</a>{% endif %}
                </li>
            {% endfor %}
        </ul>
    {% else %}
        <p class="dashboard-empty"><span class="material-symbols-outlined" aria-hidden="true">task_alt</span>{{ empty_text }}</p>
    {% endif %}
</section>
