{% for device in devices %}
    <p>
        <a class="text-link" href="{% url 'admin:accounts_devicetoken_change' device.pk %}">{{ device }}</a>
        · {% if device.revoked_at %}revoked{% elif device.is_expired %}signed out by a new password{% else %}last sync {{ device.last_synced_on }}{% endif %}
    </p>
{% empty %}
    Not signed in on any device
{% endfor %}
