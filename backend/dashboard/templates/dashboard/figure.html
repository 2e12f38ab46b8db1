<a class="dashboard-figure accent-{% if is_alarming and count %}red{% else %}{{ accent }}{% endif %}" href="{{ url }}">
    <span class="material-symbols-outlined" aria-hidden="true">{{ icon }}</span>
    <strong>{{ count|floatformat:"g" }}</strong>
    <span class="dashboard-figure-label">{{ label }}</span>
</a>
