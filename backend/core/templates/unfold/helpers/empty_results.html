<div class="empty-list">
    {% if cl.query or cl.get_filters_params %}
        <span class="material-symbols-outlined" aria-hidden="true">search_off</span>
        <h2>Nothing matches</h2>
        <a class="text-link" href="?">Clear the search and filters</a>
    {% else %}
        <span class="material-symbols-outlined" aria-hidden="true">{{ cl.model_admin.navigation_icon }}</span>
        <h2>No {{ cl.opts.verbose_name_plural }} yet</h2>
        <p>{{ cl.model_admin.empty_list_text }}</p>
    {% endif %}
</div>
