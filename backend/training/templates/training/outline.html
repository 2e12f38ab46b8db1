{% load unfold %}
{% component "unfold/components/card.html" with title="Lessons" %}
    <div class="stack">
        {% for lesson in course.lessons.all %}
            <section class="lesson-outline" aria-label="{{ lesson.title }}">
                <header>
                    <h3>{{ forloop.counter }}. {{ lesson.title }}</h3>
                    {% if can_edit %}<a class="text-link" href="{% url 'admin:training_lesson_change' lesson.id %}">Rename or reorder slides</a>{% endif %}
                </header>
                <ul class="divided-list">
                    {% for slide in lesson.slides.all %}
                        <li>
                            <a class="text-important" href="#part-{{ slide.id }}">{{ slide }}</a>
                            <span>{{ slide.get_kind_display }}</span>
                            {% if can_edit %}<a class="text-link" href="{% url 'admin:training_slide_change' slide.id %}" aria-label="Edit {{ slide }}">Edit</a>{% endif %}
                        </li>
                    {% endfor %}
                </ul>
                {% if can_edit %}
                    <footer>
                        Add a slide:
                        {% for kind in slide_kinds %}
                            <a href="{% url 'admin:training_slide_add' %}?lesson={{ lesson.id }}&amp;kind={{ kind.value }}">{{ kind.label }}</a>
                        {% endfor %}
                    </footer>
                {% endif %}
            </section>
        {% empty %}
            <p>A lesson is a short run of slides: text, images, galleries, videos and knowledge checks.</p>
        {% endfor %}
    </div>
    {% if can_edit %}
        <div class="button-row">
            {% url "admin:training_lesson_add" as add_url %}
            {% component "unfold/components/button.html" with href=add_url|add:course_query size="md" variant="default" %}Add lesson{% endcomponent %}
        </div>
    {% endif %}
{% endcomponent %}

{% component "unfold/components/card.html" with title="Question pool" %}
    <ul class="divided-list outline-questions">
        {% for question in course.questions.all %}
            <li>
                <a class="text-important" href="#part-{{ question.id }}">{{ question }}</a>
                {% if can_edit %}<a class="text-link" href="{% url 'admin:training_question_change' question.id %}" aria-label="Edit {{ question }}">Edit</a>{% endif %}
            </li>
        {% empty %}
            <li>Each attempt draws its questions from here. A larger pool makes each retry different.</li>
        {% endfor %}
    </ul>
    {% if can_edit %}
        <div class="button-row">
            {% url "admin:training_question_add" as add_url %}
            {% component "unfold/components/button.html" with href=add_url|add:course_query size="md" variant="default" %}Add question{% endcomponent %}
        </div>
    {% endif %}
{% endcomponent %}
