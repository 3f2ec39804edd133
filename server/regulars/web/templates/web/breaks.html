{% macro break_dates(break_view, user) -%}
  {%- set style = build_page_date_style(break_view.time_zone, user) -%}
  {%- set today = get_local_today(break_view.time_zone) -%}
  {{ break_view.start_date | format_date_range(break_view.end_date, today, style) }}
  {%- if break_view.resume_date %} · back on {{ break_view.resume_date | format_day(today, style) }}{% endif %}
{%- endmacro %}

{% macro break_row(break_view, user, shows_group) %}
  <div class="list-row">
    <span class="grow">
      <span dir="auto">{{ break_view.title }}</span>
      <span class="caption">{{ break_dates(break_view, user) }}</span>
      {% set scope = [shows_group and break_view.group_name, break_view.series_label and break_view.series_label ~ " only"] | select | join(" · ") %}
      {% if scope %}<span class="caption">{{ scope }}</span>{% endif %}
    </span>
    <span class="chip">Break</span>
  </div>
{% endmacro %}
