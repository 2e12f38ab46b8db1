Saved {{ report.updated_at }} {% if report.updated_from == "mobile" %}in the app{% else %}on a computer{% endif %}
