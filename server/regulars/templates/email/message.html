{#- Tables and inline styles, which every mail client renders. The classes add the dark theme.
    Only a group's photo is loaded from a server. Its URL is the same for every recipient, so the
    request identifies none of them, and a client that blocks it shows the emoji. -#}
{%- set table %}role="presentation" width="100%" cellpadding="0" cellspacing="0"{% endset -%}
{%- set chip_colors = {"confirmed": ("#1E6B34", "#E2F2E4"), "cancelled": ("#B42318", "#FDE7E4")} -%}
{%- set card, picture = content.card, content.picture -%}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>{{ content.subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
.page { background: #11140E !important; }
.surface { background: #1C2118 !important; }
.muted { background: #2A3024 !important; }
.soft { background: #2C3612 !important; }
.inverse { background: #2A3320 !important; }
.progress { background: #CDEB4B !important; }
.primary { color: #F2F2EA !important; }
.secondary { color: #A9AF9C !important; }
.link { color: #CDEB4B !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F6F4EE">
<div style="display:none">{{ content.introduction }}</div>
<table {{ table }} class="page" style="background:#F6F4EE"><tr><td align="center" style="padding:24px 16px">
<table {{ table }} style="max-width:480px;table-layout:fixed"><tr>
<td class="primary" style="font-family:Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:21px;color:#1D2418;text-align:left;word-break:break-word">
<p style="margin:0 0 24px;font-size:18px;font-weight:700"><span aria-hidden="true" style="display:inline-block;width:32px;margin-right:8px;border-radius:10px;background:#CDEB4B;color:#1D2418;line-height:32px;text-align:center">✓</span>Regulars</p>
<table {{ table }} style="margin-bottom:{{ 12 if picture else 8 }}px;table-layout:fixed"><tr>
{%- if picture %}
<td width="64"><div aria-hidden="true" class="soft" style="width:52px;height:52px;overflow:hidden;border-radius:16px;background:#EDF6C4;font-size:28px;line-height:52px;text-align:center">
{%- if picture.photo %}<img src="{{ picture.photo.url }}" alt="{{ picture.emoji }}" width="52" height="52" style="display:block;border:0">{% else %}{{ picture.emoji }}{% endif -%}
</div></td>
{%- endif %}
<td><h1 class="primary" style="margin:0;color:#1D2418;font-size:27px;line-height:32px;letter-spacing:-0.5px">{{ content.heading }}</h1></td>
</tr></table>
<p class="secondary" style="margin:0 0 20px;color:#626757;white-space:pre-line">{{ content.introduction }}</p>
{%- if card %}
{%- set chip_text, chip_background = chip_colors.get(card.status, ("#1D2418", "#ECE8DE")) %}
<div class="inverse" style="margin-bottom:12px;padding:20px;border-radius:28px;background:#1D2418;color:#F6F4EE">
<table {{ table }}><tr>
<td valign="top" style="color:#F6F4EE">
<div style="font-size:12px;line-height:16px;font-weight:700;letter-spacing:1px;text-transform:uppercase;color:#CDEB4B">{{ card.group_name }}</div>
<div style="margin:4px 0;font-size:24px;line-height:29px;font-weight:700">{{ card.title }}</div>
<div style="font-size:15px;color:#BFC5B2">{{ card.date_label }} · {{ card.time_range_label }}</div>
</td>
<td valign="top" width="52" style="padding-left:12px">
<div style="width:52px;padding:8px 0;border-radius:14px;background:#CDEB4B;color:#1D2418;font-weight:700;text-align:center">
<div style="font-size:12px;line-height:16px;text-transform:uppercase">{{ card.month }}</div>
<div style="font-size:22px;line-height:24px">{{ card.day }}</div>
</div>
</td>
</tr></table>
<table {{ table }} style="margin-top:12px"><tr>
<td style="font-size:15px;color:#F6F4EE">{{ card.venue_name }}</td>
<td align="right" style="padding-left:12px;white-space:nowrap"><span style="padding:5px 10px;border-radius:13px;background:{{ chip_background }};color:{{ chip_text }};font-size:13px;font-weight:700">{{ card.status | capitalize }}</span></td>
</tr></table>
{%- if card.status != "cancelled" %}
{%- for line in [card.venue_address, card.arrival_notes] if line %}
<div dir="auto" style="margin-top:4px;font-size:13px;line-height:18px;color:#BFC5B2;white-space:pre-line">{{ line }}</div>
{%- endfor %}
{%- if card.directions_url %}
<a href="{{ card.directions_url }}" style="display:inline-block;padding-top:8px;color:#CDEB4B;font-size:15px;font-weight:700;text-decoration:none">Get directions</a>
{%- endif %}
{%- endif %}
</div>
{%- if card.status != "cancelled" %}
<div class="surface" style="margin-bottom:12px;padding:16px 20px;border-radius:24px;background:#FFFFFF">
<span style="font-size:27px;line-height:32px;font-weight:700">{{ card.roster_label }}</span>
<span class="secondary" style="padding-left:4px;font-size:13px;color:#626757">{{ card.roster_hint }}</span>
{%- if card.progress_percent is not none %}
<div class="muted" style="margin:8px 0 4px;border-radius:4px;background:#ECE8DE"><div class="progress" style="width:{{ card.progress_percent }}%;height:8px;border-radius:4px;background:#55660A"></div></div>
{%- endif %}
{%- if card.decision_label %}
<p style="margin:12px 0 0"><strong>Decides {{ card.decision_label }}</strong> <span class="secondary" style="padding-left:4px;font-size:13px;color:#626757">Cancelled then if it’s still short</span></p>
{%- endif %}
{%- if card.price %}
<p style="margin:12px 0 0"><strong>{{ card.price.title }}</strong> <span class="secondary" style="padding-left:4px;font-size:13px;color:#626757">{{ card.price.hint }}</span></p>
{%- endif %}
{%- if card.note %}
<p dir="auto" style="margin:12px 0 0;white-space:pre-line">{{ card.note }}</p>
{%- endif %}
</div>
{%- endif %}
{%- endif %}
{%- if content.code %}
<div class="surface" style="margin-bottom:12px;padding:24px 0 24px 8px;border-radius:24px;background:#FFFFFF;font-size:34px;line-height:39px;font-weight:700;letter-spacing:8px;text-align:center">{{ content.code }}</div>
{%- endif %}
{%- if content.rows %}
<div class="surface" style="margin-bottom:12px;padding:4px 20px;border-radius:24px;background:#FFFFFF">
{%- for row in content.rows %}
{%- if not loop.first %}
<div class="muted" style="height:1px;background:#ECE8DE"></div>
{%- endif %}
<div style="padding:12px 0"><div style="font-weight:700">{{ row.label }}</div><div class="secondary" dir="auto" style="color:#626757;white-space:pre-line">{{ row.text }}</div>
{%- if row.out_occurrence %}<a class="link" href="{{ content.out_url_by_occurrence_id[row.out_occurrence.id] }}" aria-label="Can’t make it. {{ row.label }}" style="display:inline-block;padding:11px 0;color:#55660A;font-weight:700;text-decoration:none">Can’t make it</a>{% endif -%}
</div>
{%- endfor %}
</div>
{%- endif %}
{%- if content.buttons %}
<table {{ table }} style="table-layout:fixed"><tr>
{%- for button in content.buttons %}
{%- if not loop.first %}<td width="12"></td>{% endif %}
{%- set background = "#CDEB4B" if button.is_primary else "#ECE8DE" %}
<td align="center" {% if not button.is_primary %}class="muted" {% endif %}style="border-radius:28px;background:{{ background }}"><a href="{{ button.url }}" {% if not button.is_primary %}class="primary" {% endif %}style="display:block;padding:17px 8px;color:#1D2418;font-size:17px;line-height:22px;font-weight:700;text-decoration:none">{{ button.label }}</a></td>
{%- endfor %}
</tr></table>
{%- endif %}
{%- if content.link %}
<p style="margin:8px 0 0;text-align:center"><a class="link" href="{{ content.link.url }}" style="display:inline-block;padding:12px;color:#55660A;font-weight:700;text-decoration:none">{{ content.link.label }}</a></p>
{%- endif %}
<p class="secondary" style="margin:24px 0 0;color:#626757;font-size:13px;line-height:18px">{{ content.footer }}
{%- if content.unsubscribe_url %} <a class="secondary" href="{{ content.unsubscribe_url }}" style="color:#626757">Unsubscribe</a>{% endif %}</p>
</td>
</tr></table>
</td></tr></table>
</body>
</html>
