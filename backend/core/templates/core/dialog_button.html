{% load unfold %}
{# Opens the confirmation dialog of the action at `url`. #}
<span hx-get="{{ url }}" hx-target="#modal-content" hx-select="#dialog" x-on:htmx:after-on-load="openModal = true">
    {% component "unfold/components/button.html" with size="md" variant=button_variant|default:"primary" %}{{ label }}{% endcomponent %}
</span>
