{# The breadcrumbs, without django-unfold's first one: a Django app's name means nothing to staff. #}
{% for part in parts %}
    {% if forloop.last or not forloop.first %}
        {% if part.link %}
            <a class="leading-5 min-w-0 tracking-tight truncate" href="{{ part.link }}">{{ part.title|capfirst }}</a>
        {% else %}
            <span class="leading-5 min-w-0 tracking-tight truncate">{{ part.title|capfirst }}</span>
        {% endif %}
        {% if not forloop.last %}
            <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
        {% endif %}
    {% endif %}
{% endfor %}
