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

    <h2>Seed data</h2>
    <form method="post" action="{{ url_for('console.reset_seed_data') }}">
      <button>Delete everything and seed again</button>
    </form>
  </body>
</html>
