<section class="dashboard-panel">
    <header>
        <h3>Reports by month</h3>
        <ul class="trend-legend">
            {% for value, label in reports.types %}<li><span class="type-{{ value }}"></span>{{ value|capfirst }}</li>{% endfor %}
        </ul>
    </header>
    {% if reports.max_month_count %}
        <ol class="trend">
            {% for column in reports.months %}
                <li>
                    <a href="{{ column.url }}" title="{{ column.month|date:'F Y' }}: {% for type, count in column.segments %}{{ count }} {{ type }}{% if not forloop.last %}, {% endif %}{% endfor %}">
                        <span class="trend-plot">
                            <span class="trend-count">{{ column.count|floatformat:"g" }}</span>
                            <span class="trend-bar" style="--percent: {% widthratio column.count reports.max_month_count 100 %}">
                                {% for type, count in column.segments %}{% if count %}<span class="type-{{ type }}" style="flex-grow: {{ count }}"></span>{% endif %}{% endfor %}
                            </span>
                        </span>
                        {{ column.month|date:"M" }}
                    </a>
                </li>
            {% endfor %}
        </ol>
    {% else %}
        <p class="dashboard-empty"><span class="material-symbols-outlined" aria-hidden="true">bar_chart</span>No report has arrived in the last 12 months.</p>
    {% endif %}
</section>
