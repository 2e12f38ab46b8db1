<h3>{{ question.prompt }}</h3>
{% for option in question.options %}
    {% if forloop.counter0 == question.correct_index %}
        <p class="option option-correct">{{ option }} <span class="material-symbols-outlined" role="img" aria-label="Right answer">check_circle</span></p>
    {% else %}
        <p class="option">{{ option }}</p>
    {% endif %}
{% endfor %}
{% if question.explanation %}<small>{{ question.explanation }}</small>{% endif %}
