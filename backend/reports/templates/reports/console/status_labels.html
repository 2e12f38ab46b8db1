<span class="report-labels">
    {% if report.emergency %}<span class="report-label" data-tone="critical">Emergency</span>{% endif %}
    <span class="report-label" data-tone="{{ report.status }}">{{ report.get_status_display }}</span>
    {% if report.has_unanswered_reply %}<span class="report-label" data-tone="caution">Unanswered reply</span>{% endif %}
</span>
