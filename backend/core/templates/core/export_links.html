{% load admin_urls unfold %}
{# The downloads of an ExportAdmin's list, with the list's current filters. #}
{% url cl.opts|admin_urlname:"export" as export_url %}
{% querystring request.GET p=None as query %}
<a class="text-link" href="{{ export_url }}{% querystring request.GET p=None delimiter='semicolon' %}" title="For Excel set to a region that writes 7,5 for seven and a half">With semicolons</a>
{% component "unfold/components/button.html" with href=export_url|add:query variant="default" %}
    <span class="material-symbols-outlined" aria-hidden="true">download</span> Export CSV
{% endcomponent %}
