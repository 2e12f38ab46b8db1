<div class="answer-rows" id="{{ widget.attrs.id }}" role="group" aria-label="Answers">
    {% for option in options %}
        <input type="text" name="{{ widget.name }}_{{ forloop.counter0 }}" value="{{ option }}" maxlength="300" class="{{ input_classes }}" aria-label="Answer {{ forloop.counter }}">
        <label>
            <input type="radio" name="{{ widget.name }}_correct" value="{{ forloop.counter0 }}" aria-label="Right answer: {{ forloop.counter }}"{% if forloop.counter0 == correct_index %} checked{% endif %}>
            Right answer
        </label>
    {% endfor %}
</div>
