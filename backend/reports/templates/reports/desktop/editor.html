{% extends "reports/desktop/base.html" %}
{% load static unfold %}

{% block extrahead %}
    <script src="{% static 'reports/unsaved-text.js' %}" defer></script>
    <script src="{% static 'reports/local-time.js' %}" defer></script>
    {# During a conflict a save is the choice "Keep mine", which only the user may make. #}
    {% if not conflict %}<script src="{% static 'reports/autosave.js' %}" defer></script>{% endif %}
{% endblock %}

{% block content %}
    <div class="page-heading mb-6">
        <a class="text-link" href="{% url 'drafts:list' %}">All drafts</a>
        <h2>{{ title }}</h2>
        <p>{% if draft %}{% include "reports/desktop/last_save.html" with report=draft %}· {% endif %}Only the time and what happened are required</p>
    </div>

    <form method="post" enctype="multipart/form-data" class="draft-form" autocomplete="off" novalidate data-guard-unsaved{% if is_unsaved %} data-is-unsaved{% endif %}>
        {% csrf_token %}
        <input type="hidden" name="form_id" value="{{ form_id }}">
        <input type="hidden" name="base_version" value="{{ base_version }}">
        {# Enter presses a form's first submit button. It saves, and never settles a conflict. #}
        <button type="submit" hidden{% if conflict %} disabled{% endif %}></button>

        {% if conflict %}{% include "reports/desktop/conflict.html" %}{% endif %}

        {% component "unfold/components/card.html" %}
            {% include "reports/desktop/chips.html" with field=form.type %}
            <div class="report-notice confidential-notice" data-tone="confidential">
                <span class="material-symbols-outlined" aria-hidden="true">lock</span>
                <div>
                    <strong>Your name and crew role are hidden from line managers and safety staff</strong>
                    Only an identity custodian can reveal them, with a reason, and the app shows you who did so, when and why.
                    What you write, the time, the trip details and your photos may still identify you.
                </div>
            </div>

            <div class="field-pair">
                <div class="event-time">
                    {% include "unfold/helpers/field.html" with field=form.event_at %}
                    <output for="{{ form.event_at.id_for_label }}" id="local-time"></output>
                </div>
                {% include "unfold/helpers/field.html" with field=form.location %}
            </div>
            {% include "unfold/helpers/field.html" with field=form.narrative %}
            <label class="emergency-option">
                {{ form.emergency }}
                <span>
                    <strong>Emergency</strong>
                    Goes to the top of the Safety Department's queue when you submit.
                    {% with phone=view.user.organization.duty_phone %}{% if phone %}If it cannot wait, call <span class="whitespace-nowrap">{{ phone }}</span>.{% endif %}{% endwith %}
                </span>
            </label>
            <div class="field-pair">
                {% include "unfold/helpers/field.html" with field=form.duty_hours_text %}
                {% include "unfold/helpers/field.html" with field=form.trip_number %}
            </div>
            {% include "reports/desktop/chips.html" with field=form.weather_category %}
            {% include "reports/desktop/chips.html" with field=form.flight_role %}
            {% include "reports/desktop/chips.html" with field=form.crew_role %}
            {% include "reports/desktop/photos.html" %}
        {% endcomponent %}

        {% if not conflict %}
            <div class="draft-actions">
                {% if draft %}<a class="text-link" href="{% url 'drafts:delete' draft.id %}">Delete draft</a>{% endif %}
                <output id="autosave-status"></output>
                {% component "unfold/components/button.html" with submit=1 size="md" variant="default" %}Save draft{% endcomponent %}
                {% component "unfold/components/button.html" with submit=1 size="md" name="action" value="submit" %}Submit{% endcomponent %}
            </div>
        {% endif %}
    </form>
{% endblock %}
