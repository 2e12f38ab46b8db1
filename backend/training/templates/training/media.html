{% url "admin:training_course_media" course.id part.media.sha256 as url %}
{% if part.media.content_type == "video/mp4" %}
    <video class="lesson-media" src="{{ url }}" width="{{ part.media.width }}" height="{{ part.media.height }}" controls preload="metadata"></video>
{% else %}
    <img class="lesson-media" src="{{ url }}" width="{{ part.media.width }}" height="{{ part.media.height }}" alt="{{ part.caption }}" loading="lazy">
{% endif %}
