<fieldset class="draft-photos">
    <legend>Photos</legend>
    {% if draft.photos %}
        <div class="photo-grid">
            {% for photo in draft.photos %}
                <div>
                    <img src="{% url 'drafts:photo' draft.id photo.key %}" alt="Photo {{ forloop.counter }}">
                    {% if not conflict %}
                        <button type="submit" name="removed_photo_key" value="{{ photo.key }}" aria-label="Remove photo {{ forloop.counter }}">
                            <span class="material-symbols-outlined" aria-hidden="true">close</span>
                        </button>
                    {% endif %}
                </div>
            {% endfor %}
        </div>
    {% endif %}
    {% if draft.photos|length < max_photo_count %}
        <input type="file" name="photos" aria-label="Add photos" accept="image/jpeg,image/png,image/webp,.heic,.heif" multiple>
    {% endif %}
    <p>Up to {{ max_photo_count }}, each at most 25 MB. They are added when you save, without their location and camera details.</p>
</fieldset>
