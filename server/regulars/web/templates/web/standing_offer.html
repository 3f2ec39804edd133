{% from "web/forms.html" import csrf_field %}
{# A page without a session links to the settings, which ask the visitor to sign in. #}
{% macro standing_offer(occurrence, is_signed_in) %}
  <section class="card">
    <h2>Always in?</h2>
    <p class="secondary">That’s three in a row. We can answer In for you each time {{ occurrence.title }} opens, and you can still drop out of any date.</p>
    {% if is_signed_in %}
      <form method="post" action="{{ url_for('web.standing_answers.set_standing_answer', series_id=occurrence.series_id) }}">
        {{ csrf_field() }}
        <button class="button primary" name="answer" value="in">Always in</button>
      </form>
    {% else %}
      <a class="button" href="{{ url_for('web.standing_answers.show_settings', group_id=occurrence.group_id) }}">Choose my usual answer</a>
    {% endif %}
  </section>
{% endmacro %}
