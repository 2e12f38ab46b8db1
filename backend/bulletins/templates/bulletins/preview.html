{% extends "admin/base_site.html" %}
{% load compliance static unfold %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'bulletins/preview.css' %}">
{% endblock %}

{% block content %}
    <div class="bulletin-layout">
        {% include "bulletins/phone_view.html" %}

        <div class="stack">
            {% component "unfold/components/card.html" with title="Publication" %}
                <dl class="fact-list">
                    <dt>Status</dt>
                    <dd>{% include "unfold/helpers/label.html" with text=bulletin.status.label variant=status_variant %}</dd>
                    <dt>Level</dt>
                    <dd>{{ bulletin.get_level_display }}{% if bulletin.level == "critical" %}, also announced by e-mail{% endif %}</dd>
                    <dt>Audience</dt>
                    <dd>{{ audience }} ({{ audience_count }} active account{{ audience_count|pluralize }})</dd>
                    <dt>Acknowledgement</dt>
                    <dd>{{ bulletin.requires_ack|yesno:"Required,Not required" }}</dd>
                    {% if bulletin.published_at %}
                        <dt>Published</dt>
                        <dd>{{ bulletin.published_at }} by {{ bulletin.published_by }}</dd>
                    {% endif %}
                    {% if bulletin.withdrawn_at %}
                        <dt>Withdrawn</dt>
                        <dd>{{ bulletin.withdrawn_at }}</dd>
                    {% endif %}
                </dl>

                <div class="button-row">
                    {% if can_publish and bulletin.status == "draft" %}
                        {% url "admin:bulletins_bulletin_publish" bulletin.id as url %}
                        {% include "core/dialog_button.html" with label="Publish" %}
                    {% elif can_publish and bulletin.status == "published" %}
                        {% url "admin:bulletins_bulletin_withdraw" bulletin.id as url %}
                        {% include "core/dialog_button.html" with label="Withdraw" button_variant="default" %}
                    {% endif %}
                    {% if can_edit %}
                        {% url "admin:bulletins_bulletin_change" bulletin.id as edit_url %}
                        {% component "unfold/components/button.html" with href=edit_url size="md" variant="default" %}Edit{% endcomponent %}
                    {% endif %}
                </div>
            {% endcomponent %}

            {% acknowledgement_summary bulletin.id %}
        </div>
    </div>
{% endblock %}
