{% load unfold %}
{% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}

<form method="post">
    {% csrf_token %}
    {% for field in form %}
        {% include "unfold/helpers/field.html" %}
    {% endfor %}
    {% component "unfold/components/button.html" with submit=1 class="w-full mt-6" %}
        {{ submit_label }}
    {% endcomponent %}
</form>
