<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Caught mail</title>
    <style>
      :root { color-scheme: light dark; font-family: system-ui, sans-serif; }
      body { max-width: 720px; margin: 0 auto; padding: 16px; }
      form { margin-bottom: 16px; }
      details { border-top: 1px solid GrayText; }
      summary { padding: 12px 0; cursor: pointer; }
      iframe { width: 100%; height: 640px; border: 0; }
      pre { white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Caught mail</h1>
    <form>
      <label>Recipient <input type="email" name="to" value="{{ recipient }}" /></label>
      <button>Refresh</button>
    </form>
    {% for message in messages %}
    <details name="message" {{ "open" if loop.first }}>
      <summary><strong>{{ message.subject }}</strong> · {{ message.to }}</summary>
      {% if message.html %}
      <iframe
        title="{{ message.subject }}"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="<base target=_blank>{{ message.html }}"
      ></iframe>
      {% endif %}
      <pre>{{ message.text }}</pre>
    </details>
    {% else %}
    <p>No messages yet.</p>
    {% endfor %}
  </body>
</html>
