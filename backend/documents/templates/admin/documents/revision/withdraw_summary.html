<dl class="fact-list my-4">
  <dt>Withdraw</dt>
  <dd>{{ revision }}</dd>
  <dt>In force afterwards</dt>
  <dd>{% if in_force %}Rev {{ in_force.version }}, effective {{ in_force.effective_date }}{% else %}No revision. Crew will have no copy of this document in force.{% endif %}</dd>
</dl>
