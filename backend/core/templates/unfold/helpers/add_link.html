{% load admin_urls unfold %}
{# A labelled button above a list. django-unfold's is a bare plus sign, on a row's page too. #}
{% if cl %}
    {% url cl.opts|admin_urlname:"add" as add_url %}
    {% component "unfold/components/button.html" with href=add_url size="md" class="whitespace-nowrap" %}
        <span class="material-symbols-outlined" aria-hidden="true">add</span> New {{ cl.opts.verbose_name }}
    {% endcomponent %}
{% endif %}
