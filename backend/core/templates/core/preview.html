{% extends "admin/base_site.html" %}
{% load admin_urls static unfold %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'core/preview.css' %}">
{% endblock %}

{% block nav-global %}
    {% url opts|admin_urlname:"history" original.pk as history_url %}
    {% include "unfold/helpers/tab_action.html" with title="History" link=history_url icon="history" %}
{% endblock %}

{% block content %}
    <div class="preview-layout">
        <article class="phone-preview" aria-label="Preview">
            <header>{% block phone_title %}As crew see it{% endblock %}</header>
            <div class="stack" tabindex="0">{% block phone_view %}{% endblock %}</div>
        </article>

        <div class="stack">
            {% component "unfold/components/card.html" with title="Publication" %}
                <dl class="fact-list">
                    <dt>Status</dt>
                    <dd>{% include "unfold/helpers/label.html" with text=original.status.label variant=status_variant %}</dd>
                    <dt>Audience</dt>
                    <dd>{{ audience }} ({{ audience_count }} active account{{ audience_count|pluralize }})</dd>
                    {% block facts %}{% endblock %}
                    {% if original.published_at %}
                        <dt>Published</dt>
                        <dd>{{ original.published_at }} by {{ original.published_by }}</dd>
                    {% endif %}
                    {% if original.withdrawn_at %}
                        <dt>Withdrawn</dt>
                        <dd>{{ original.withdrawn_at }}</dd>
                    {% endif %}
                </dl>

                <div class="button-row">
                    {% if can_publish and is_publishable %}
                        {% url opts|admin_urlname:"publish" original.id as url %}
                        {% include "core/dialog_button.html" with label=original.published_at|yesno:"Publish changes,Publish" %}
                    {% endif %}
                    {% if can_edit %}
                        {% url opts|admin_urlname:"change" original.id as edit_url %}
                        {% component "unfold/components/button.html" with href=edit_url size="md" variant="default" %}Edit{% endcomponent %}
                    {% endif %}
                    {% block buttons %}{% endblock %}
                    {% if can_publish and original.status == "published" %}
                        {% url opts|admin_urlname:"withdraw" original.id as url %}
                        {% include "core/dialog_button.html" with label="Withdraw" button_variant="default" %}
                    {% endif %}
                </div>
            {% endcomponent %}

            {% block cards %}{% endblock %}
        </div>
    </div>
{% endblock %}
