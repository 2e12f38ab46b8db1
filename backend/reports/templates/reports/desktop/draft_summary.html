<span class="material-symbols-outlined report-icon" aria-hidden="true">{{ draft.is_confidential|yesno:"lock,edit_square" }}</span>
<span class="report-summary">
    <strong>{{ draft.get_type_display }}{% if draft.location %} · {{ draft.location|truncatechars:60 }}{% endif %}</strong>
    <span>{{ draft.narrative|truncatechars:200|default:"Nothing written yet" }}</span>
    <span>{% include "reports/desktop/last_save.html" with report=draft %}{% if draft.photos %} · {{ draft.photos|length }} photo{{ draft.photos|pluralize }}{% endif %}</span>
</span>
{% if draft.emergency %}<span class="report-label" data-tone="critical">Emergency, not sent</span>{% endif %}
