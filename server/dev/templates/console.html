<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Flyday dev console</title>
    <style>
      body { font: 15px system-ui; max-width: 760px; margin: 24px auto; padding: 0 16px; color: #0a1628; }
      h1 { border-bottom: 4px solid #fdc425; padding-bottom: 8px; }
      table { border-collapse: collapse; width: 100%; }
      td, th { border-bottom: 1px solid #d3d6df; padding: 8px; text-align: left; }
      button { font: inherit; padding: 8px 16px; }
      input { font: inherit; padding: 8px; min-width: 0; }
      .messages { max-height: 80vh; overflow-y: auto; margin-top: 16px; }
      article { border: 1px solid #d3d6df; padding: 12px; margin-bottom: 8px; }
      article p { margin: 4px 0 8px; }
      .controls, form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; }
      small { color: #4a5468; }
    </style>
  </head>
  <body>
    <h1>Flyday dev console</h1>
    <p><a href="{{ web_app_url }}">Open the app</a></p>

    <h2>Test logins</h2>
    <p>Every password is <code>{{ password }}</code>.</p>
    <table>
      <tr><th>Email</th><th>Who</th></tr>
      {% for login in logins %}
      <tr><td><code>{{ login.email }}</code></td><td>{{ login.description }}</td></tr>
      {% endfor %}
    </table>

    <h2>Sent e-mail</h2>
    <table>
      <tr><th>To</th><th>Subject</th></tr>
      {% for email in emails %}
      <tr><td>{{ email.recipient }}</td><td>{{ email.subject }}</td></tr>
      {% else %}
      <tr><td colspan="2">None yet. Ask for a code in the app, then reload this page.</td></tr>
      {% endfor %}
    </table>

    <h2 id="messages">WhatsApp messages</h2>
    <p>Newest first. Answer as the crew member would, and reload to see what Flyday sends back.</p>
    <form method="post" action="{{ url_for('console.toggle_outage') }}">
      {% if is_channel_down %}
      <strong>WhatsApp is down.</strong> <button>End the outage</button>
      {% else %}
      <button>Simulate an outage</button>
      {% endif %}
    </form>
    <div class="messages">
      {% for message in messages %}
      {% set reply_url = url_for('console.deliver_reply', message_id=message.id) %}
      <article>
        <strong>{{ names_by_phone.get(message.phone, '') }}</strong> <small>{{ message.phone }}</small>
        <p>{{ message.text }}</p>
        <div class="controls">
          {% if message.question_id %}
          <form method="post" action="{{ reply_url }}">
            <button name="payload" value="{{ build_button_payload(message.question_id, 'yes') }}">Yes</button>
            <button name="payload" value="{{ build_button_payload(message.question_id, 'no') }}">No</button>
          </form>
          {% endif %}
          <form method="post" action="{{ reply_url }}">
            <input name="text" aria-label="Typed reply" placeholder="yep, nah, STOP…" required />
            <label><input type="checkbox" name="quote" /> Quote</label>
            <button>Send</button>
          </form>
        </div>
      </article>
      {% else %}
      <p>None yet. Press Send requests on the Attendance screen, then reload this page.</p>
      {% endfor %}
    </div>

    <h2>Seed data</h2>
    <form method="post" action="{{ url_for('console.reset_seed_data') }}">
      <button>Delete everything and seed again</button>
    </form>
  </body>
</html>
