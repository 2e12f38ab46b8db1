<dl class="fact-list mt-4">
  <dt>Revision</dt>
  <dd>{{ revision }}</dd>
  <dt>Effective date</dt>
  <dd>{{ revision.effective_date }}, 00:00 UTC</dd>
  <dt>Audience</dt>
  <dd>{{ user_count }} crew member{{ user_count|pluralize }}</dd>
  <dt>Acknowledgement</dt>
  <dd>{{ revision.requires_ack|yesno:"Required,Not required" }}</dd>
  <dt>Summary</dt>
  <dd>{{ revision.summary|truncatechars:300 }}</dd>
</dl>
