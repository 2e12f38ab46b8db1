{% load unfold %}
{# The record's three views, and the date that they show. #}
{% url "admin:compliance_assignmentevent_items" as items_url %}
{% url "admin:compliance_assignmentevent_people" as people_url %}
{% url "admin:compliance_assignmentevent_changelist" as list_url %}
<div class="list-toolbar">
    <nav class="segmented" aria-label="Views of the record">
        <a href="{{ items_url }}{% if day %}?as_of={{ day.isoformat }}{% endif %}" {% if request.path == items_url or selection.item %}aria-current="page"{% endif %}>By item</a>
        <a href="{{ people_url }}{% if day %}?as_of={{ day.isoformat }}{% endif %}" {% if request.path == people_url or selection.user and not selection.item %}aria-current="page"{% endif %}>By person</a>
        <a href="{{ list_url }}{% if day %}?as_of={{ day.isoformat }}{% endif %}" {% if request.path == list_url and not selection.lookups %}aria-current="page"{% endif %}>All assignments</a>
    </nav>
    <form class="list-toolbar-actions" method="get">
        {% for name, value in request.GET.items %}
            {% if name != "as_of" and name != "p" and name != "page" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
        {% endfor %}
        <label for="as-of" class="font-medium text-important">As of</label>
        <input id="as-of" class="record-input" type="date" name="as_of" value="{{ day.isoformat }}" max="{% now 'Y-m-d' %}">
        {% component "unfold/components/button.html" with submit=1 variant="default" %}Show{% endcomponent %}
    </form>
</div>
{% if day %}
    <p class="record-notice" role="status">
        <span class="material-symbols-outlined" aria-hidden="true">history</span>
        <span>This is the record at the end of <strong>{{ day }}</strong>, UTC.</span>
        <a class="text-link" href="{{ request.path }}{% querystring request.GET as_of=None p=None page=None %}">Show the present</a>
    </p>
{% endif %}
