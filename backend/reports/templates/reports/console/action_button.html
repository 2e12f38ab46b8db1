{% load unfold %}
{% csrf_token %}
<input type="hidden" name="seen_message_count" value="{{ thread|length }}">
<div class="button-row">
    {% component "unfold/components/button.html" with submit=1 name="action" value=action size="md" variant=button_variant|default:"primary" %}{{ button_label }}{% endcomponent %}
</div>
