<div class="list-toolbar">
    <p>The export follows the filters and search. It de-identifies confidential reports.</p>
    <div class="list-toolbar-actions">{% include "core/export_links.html" %}</div>
</div>
