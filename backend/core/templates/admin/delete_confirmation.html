{% extends "admin/base_site.html" %}
{% load admin_urls unfold %}

{% block content %}
    {% url opts|admin_urlname:"change" object.pk as back_url %}
    <form class="panel" method="post">
        {% if protected or perms_lacking %}
            <h3>“{{ object }}” cannot be deleted</h3>
            <p>{{ protected|join:" "|default:"Your roles do not allow deleting what belongs to it." }}</p>
            <div class="button-row">
                {% component "unfold/components/button.html" with href=back_url size="md" variant="default" %}Go back{% endcomponent %}
            </div>
        {% else %}
            {% csrf_token %}
            <input type="hidden" name="post" value="yes">
            <h3>Delete “{{ object }}”?</h3>
            <p>{% block consequence %}The {{ opts.verbose_name }} and everything in it are removed.{% endblock %} This cannot be undone.</p>
            <div class="button-row">
                {% component "unfold/components/button.html" with submit=1 size="md" variant="danger" %}Delete {{ opts.verbose_name }}{% endcomponent %}
                {% component "unfold/components/button.html" with href=back_url size="md" variant="default" %}Keep it{% endcomponent %}
            </div>
        {% endif %}
    </form>
{% endblock %}
