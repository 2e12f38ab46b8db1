<label for="{{ field.id_for_label }}">{{ name }}, row {{ forloop.counter }}</label>
{{ field }}
{{ field.errors }}
