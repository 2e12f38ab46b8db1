<h2>{{ course.title }}</h2>
<small>Due {{ course.due_date }}</small>
{% if course.description %}<p>{{ course.description|linebreaksbr }}</p>{% endif %}

{% for lesson in course.lessons.all %}
    <h3 class="lesson-heading">Lesson {{ forloop.counter }} · {{ lesson.title }}</h3>
    {% for slide in lesson.slides.all %}
        <section class="preview-card stack" id="part-{{ slide.id }}">
            {% if slide.title %}<h3>{{ slide.title }}</h3>{% endif %}
            {% if slide.kind == "text" %}
                {# RichTextField sanitized it when it was saved. #}
                <div class="rich-text">{{ slide.html|safe }}</div>
            {% elif slide.kind == "check" %}
                {% include "training/question.html" with question=slide %}
            {% elif slide.kind == "gallery" %}
                {% for part in slide.images.all %}
                    {% include "training/media.html" %}
                    <small>{{ forloop.counter }} of {{ slide.images.all|length }} · {{ part.caption }}</small>
                {% endfor %}
            {% elif slide.video_url %}
                <a class="option" href="{{ slide.video_url }}" target="_blank" rel="noreferrer">{{ slide.video_url }}</a>
                <small>This video needs a connection.</small>
            {% else %}
                {% include "training/media.html" with part=slide %}
            {% endif %}
            {% if slide.caption %}<small>{{ slide.caption }}</small>{% endif %}
        </section>
    {% endfor %}
{% endfor %}

{% for question in course.questions.all %}
    {% if forloop.first %}<h3 class="lesson-heading">Quiz</h3>{% endif %}
    <section class="preview-card stack" id="part-{{ question.id }}">{% include "training/question.html" %}</section>
{% endfor %}
