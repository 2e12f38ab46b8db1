<a class="tile" href="{% url 'drafts:new' %}?type={{ type }}">
    <span class="material-symbols-outlined report-icon" aria-hidden="true">{{ icon }}</span>
    <span class="report-summary"><strong>{{ label }}</strong><span>{{ hint }}</span></span>
</a>
