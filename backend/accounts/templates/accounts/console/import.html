{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block content %}
    <div class="page-heading">
        <h2>{% if plan %}Preview of {{ file_name }}{% else %}Import crew from a CSV file{% endif %}</h2>
        <p>{% if plan %}Nothing has been imported yet.{% else %}You see what would change before anything is saved.{% endif %}</p>
    </div>

    <div class="panel-list">
        {% if plan.problems %}
            {% include "accounts/console/import_problems.html" %}
        {% elif plan %}
            {% include "accounts/console/import_changes.html" %}
        {% endif %}

        <form class="panel" method="post" enctype="multipart/form-data">
            {% csrf_token %}
            {% if plan %}<h3>Preview another file</h3>{% endif %}
            {% include "unfold/helpers/field.html" with field=form.file %}
            {% component "unfold/components/button.html" with submit=1 variant=crew_import|yesno:"default,primary" %}Preview{% endcomponent %}
        </form>

        {% if not crew_import %}
            <section class="panel">
                <h3>Columns</h3>
                <dl class="fact-list">
                    <dt>Name</dt><dd>Required, or the two columns First name and Last name</dd>
                    <dt>Username</dt><dd>Required. A known username updates that account</dd>
                    <dt>E-mail</dt><dd>Required. A new account's invitation goes here</dd>
                    <dt>Crew role</dt><dd>Required: Captain, First officer, Cabin crew, Dispatcher or Other</dd>
                    <dt>Fleet, Base, Groups</dt><dd>Optional. Separate several with commas. New groups are created</dd>
                    <dt>Status</dt><dd>Optional: Active or Disabled</dd>
                </dl>
                <p class="mt-4">
                    Accounts that the file does not list stay as they are.
                    <a class="text-link" href="{% static 'accounts/crew-template.csv' %}" download="crew.csv">Download a template</a>
                </p>
            </section>
        {% endif %}
    </div>
{% endblock %}
