{% load compliance unfold %}

{% if revision %}
  <section id="revision-overview" class="mb-6" aria-label="Status"
    {% if revision.status == "rendering" %}
      hx-get="{% url 'admin:documents_revision_overview' revision.id %}" hx-trigger="every 1s"
      hx-select="#revision-overview" hx-select-oob="#revision-previews" hx-swap="outerHTML"
    {% endif %}>
    {% component "unfold/components/card.html" %}
      <div class="revision-status">
        <div>
          <h2 class="font-semibold text-base text-important">
            {{ revision }}
            {% include "unfold/helpers/label.html" with text=revision.get_status_display variant=status_variant class="ml-2 align-middle" %}
          </h2>
          {% if revision.status == "rendering" %}
            <p>{{ rendered_page_count }} of {{ revision.page_count }} page{{ revision.page_count|pluralize }} rendered.{% if is_reading_scans %} Reading the text of scanned pages takes several seconds a page.{% endif %} You can leave this page meanwhile.</p>
            <progress class="progress-bar" aria-label="Rendered pages" max="{{ revision.page_count }}" value="{{ rendered_page_count }}"></progress>
          {% elif revision.status == "failed" %}
            <p role="alert" class="text-red-700 dark:text-red-400">{{ revision.failure_message }}</p>
            <p>Nothing was published. The next upload can use the same version.</p>
          {% else %}
            <p>
              {{ revision.page_count }} page{{ revision.page_count|pluralize }}
              · {{ revision.byte_count|filesizeformat }} on a device
              · {{ outline_entry_count|default:"no" }} entr{{ outline_entry_count|pluralize:"y,ies" }} in the table of contents
              {% if ocr_page_count %}· text read from {{ ocr_page_count }} scanned page{{ ocr_page_count|pluralize }}{% endif %}
            </p>
            {% if revision.withdrawn_at %}
              <p>Published by {{ revision.published_by }} on {{ revision.published_at }}.</p>
              <p>Withdrawn by {{ revision.withdrawn_by }} on {{ revision.withdrawn_at }}: {{ revision.withdrawal_reason }}</p>
            {% elif revision.is_published %}
              <p>Published by {{ revision.published_by }} on {{ revision.published_at }}. {{ is_effective|yesno:"Took,Takes" }} effect on {{ revision.effective_date }}.</p>
            {% else %}
              <p>Crew do not see it yet. Check the pages below, then publish.</p>
              {% if derived_notice %}<p>{{ derived_notice }} Review the result first.</p>{% endif %}
            {% endif %}
          {% endif %}
        </div>

        {% if revision.status == "ready" and perms.documents.change_revision %}
          {% url "admin:documents_revision_contents" revision.id as contents_url %}
          {% component "unfold/components/button.html" with href=contents_url size="md" variant="default" %}Review contents and labels{% endcomponent %}
        {% endif %}
        {% if revision.status == "ready" and perms.documents.publish_revision %}
          {% url "admin:documents_revision_publish" revision.id as publish_url %}
          {% include "core/dialog_button.html" with url=publish_url label="Publish" %}
        {% elif revision.status == "published" and perms.documents.publish_revision %}
          {% url "admin:documents_revision_withdraw" revision.id as withdraw_url %}
          {% include "core/dialog_button.html" with url=withdraw_url label="Withdraw" button_variant="default" %}
        {% elif revision.status == "failed" and perms.documents.add_revision %}
          {% url "admin:documents_document_upload_revision" revision.document_id as upload_url %}
          {% component "unfold/components/button.html" with href=upload_url size="md" %}Upload another PDF{% endcomponent %}
        {% endif %}
      </div>

      {% if unsearchable_notice %}
        {% include "unfold/helpers/messages/warning.html" with message=unsearchable_notice class="revision-notice" %}
      {% endif %}
    {% endcomponent %}
  </section>
  {% if revision.is_published %}{% acknowledgement_summary revision.id %}{% endif %}
{% endif %}
