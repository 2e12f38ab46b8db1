<p class="mb-4">
    Part of <a class="text-link" href="{% url 'admin:training_course_preview' course.id %}">{{ course }}</a>.
    Crew see your changes when you publish the course.
</p>
