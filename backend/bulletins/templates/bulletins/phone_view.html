<h2>{{ bulletin.title }}</h2>

{% for part in bulletin.blocks.all %}
    <div class="rich-text{% if part.level %} callout callout-{{ part.level }}{% endif %}">
        {% if part.level %}
            <strong class="callout-label">
                <span class="material-symbols-outlined" aria-hidden="true">{% if part.level == "critical" %}error{% else %}warning{% endif %}</span>
                {{ part.get_level_display }}
            </strong>
        {% endif %}
        {# RichTextField sanitized it when it was saved. #}
        {{ part.html|safe }}
    </div>
{% endfor %}

{% with checklist=bulletin.checklist.all %}
    {% if checklist %}
        <h3>Checklist</h3>
        <ul class="checklist">
            {% for item in checklist %}
                <li><span>{{ item.text }}<small>{{ item.required|yesno:"Required,Optional" }}</small></span></li>
            {% endfor %}
        </ul>
    {% endif %}
{% endwith %}
