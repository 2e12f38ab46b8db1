{% extends "core/public_page.html" %}
{% load unfold %}

{% block introduction %}Your latest changes are not saved. Copy what you wrote, then sign in and paste it into the draft.{% endblock %}

{% block page %}
    <textarea class="border border-base-200 p-3 rounded-default w-full dark:border-base-700" aria-label="What happened" rows="12" readonly>{{ narrative }}</textarea>
    {% url "drafts:sign-in" as sign_in_url %}
    {% component "unfold/components/button.html" with href=sign_in_url|add:"?next="|add:request.path class="w-full mt-6" %}Sign in{% endcomponent %}
{% endblock %}
