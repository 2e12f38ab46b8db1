{% include "admin/documents/revision/overview.html" %}
{% include "admin/documents/revision/previews.html" %}
