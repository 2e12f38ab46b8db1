{% extends "core/preview.html" %}
{% load compliance static unfold %}

{% block extrastyle %}
    {{ block.super }}
    <link rel="stylesheet" href="{% static 'training/console.css' %}">
{% endblock %}

{% block phone_title %}{% if is_publishable %}As crew will see it{% else %}{{ block.super }}{% endif %}{% endblock %}

{% block phone_view %}{% include "training/phone_view.html" %}{% endblock %}

{% block facts %}
    <dt>Due</dt>
    <dd>{{ course.due_date }}</dd>
    <dt>Quiz</dt>
    <dd>Draws {{ course.draw_count }} from a pool of {{ course.questions.all|length }}, pass mark {{ course.pass_mark }}%</dd>
    {% if course.current_edition %}
        <dt>Edition</dt>
        <dd>
            {{ course.current_edition.number }}
            {% if is_publishable %}{% include "unfold/helpers/label.html" with text="Unpublished changes" variant="warning" %}{% endif %}
        </dd>
    {% endif %}
    {% if problems and is_publishable %}
        <dt>Before you publish</dt>
        <dd><ul class="problem-list">{% for problem in problems %}<li>{{ problem }}</li>{% endfor %}</ul></dd>
    {% endif %}
{% endblock %}

{% block buttons %}
    {% if can_add and course.published_at %}
        {% url "admin:training_course_copy" course.id as url %}
        {% include "core/dialog_button.html" with label="Copy for the next cycle" button_variant="default" %}
    {% endif %}
{% endblock %}

{% block cards %}
    {% include "training/outline.html" %}
    {% acknowledgement_summary course.id title="Completions" verb="completed" %}
    {% if course.published_at and perms.training.view_quizattempt %}
        <a class="text-link" href="{% url 'admin:training_quizattempt_changelist' %}{{ course_query }}">See the quiz attempts</a>
    {% endif %}
{% endblock %}
