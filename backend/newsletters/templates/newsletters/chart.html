<figure class="preview-card trend-chart stack">
    <h3>{{ chart.title }}</h3>
    {# The plot is PLOT_WIDTH by PLOT_HEIGHT of newsletters.charts. The margins hold its labels. #}
    <svg viewBox="-8 -20 336 166" role="img" aria-label="{{ chart.title }}">
        <path class="chart-grid" d="M0,0 H320 M0,55 H320 M0,110 H320" />
        <text y="-7">{{ chart.maximum }}</text>
        <text y="126">{{ chart.minimum }}</text>
        <text y="143">{{ chart.first_date }}</text>
        <text x="320" y="143" text-anchor="end">{{ chart.last_date }}</text>
        {% for line in chart.lines %}
            <g class="series-{{ forloop.counter }}">
                <polyline points="{{ line.positions|join:' ' }}" />
                {% if line.positions|length <= 24 %}
                    {% for position in line.positions %}<circle r="3.5" transform="translate({{ position }})" />{% endfor %}
                {% endif %}
            </g>
        {% endfor %}
    </svg>
    {% if chart.lines|length > 1 %}
        <figcaption>
            {% for line in chart.lines %}<span class="series-{{ forloop.counter }}">● {{ line.name }}</span>{% endfor %}
        </figcaption>
    {% endif %}
</figure>
