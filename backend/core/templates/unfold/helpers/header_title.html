{% load breadcrumbs %}
{% list_breadcrumbs parts as breadcrumbs %}
{% for part in breadcrumbs %}
    {% if part.link %}
        <a class="leading-5 min-w-0 tracking-tight truncate" href="{{ part.link }}">{{ part.title }}</a>
    {% else %}
        <span class="leading-5 min-w-0 tracking-tight truncate">{{ part.title }}</span>
    {% endif %}
    {% if not forloop.last %}
        <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
    {% endif %}
{% endfor %}
