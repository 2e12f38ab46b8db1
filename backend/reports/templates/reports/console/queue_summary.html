<span class="report-summary">
    <strong>{{ report.reference }} · {{ report.get_type_display }}{% if report.location %} · {{ report.location|truncatechars:40 }}{% endif %}</strong>
    <span>{{ report.narrative|truncatechars:120 }}</span>
</span>
