<fieldset class="chips">
    <legend>{{ field.label }}</legend>
    {% for option in field %}<label>{{ option.tag }}{{ option.choice_label }}</label>{% endfor %}
    {% include "unfold/helpers/form_errors.html" with errors=field.errors %}
</fieldset>
