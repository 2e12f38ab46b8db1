<section class="dashboard-panel">
    <header>
        <h3>Open reports by age</h3>
        {% if reports.unanswered_count %}<a class="text-link" href="{{ reports.unanswered_url }}">{{ reports.unanswered_count|floatformat:"g" }} with an unanswered reply</a>{% endif %}
    </header>
    <ul class="age-bands">
        {% for band in reports.bands %}
            <li>
                <a href="{{ band.url }}">
                    {{ band.label }} <strong>{{ band.count|floatformat:"g" }}</strong>
                    <progress class="progress-bar" value="{{ band.count }}" max="{{ reports.max_band_count }}" aria-hidden="true"></progress>
                </a>
            </li>
        {% endfor %}
    </ul>
</section>
