{% load unfold %}
<section class="panel" role="alert">
    <h3>{% include "unfold/helpers/label.html" with text="Not imported" variant="danger" %}
        Correct {{ plan.problems|length }} problem{{ plan.problems|pluralize }}, then preview the file again</h3>
    <table class="plain-table">
        <thead><tr><th>Where</th><th>Problem</th></tr></thead>
        <tbody>
            {% for problem in plan.problems|slice:row_limit %}
                <tr>
                    <td class="whitespace-nowrap">{% if problem.line %}Line {{ problem.line }}{% else %}The file{% endif %}</td>
                    <td>{{ problem.message }}</td>
                </tr>
            {% endfor %}
        </tbody>
    </table>
    {% if plan.problems|length > row_limit %}<p class="mt-4">These are the first {{ row_limit }}.</p>{% endif %}
</section>
