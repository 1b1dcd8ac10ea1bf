<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Choose a test login</title>
    <style>
      :root { color-scheme: light dark; font-family: Roboto, system-ui, sans-serif; }
      body { max-width: 26rem; margin: 0 auto; padding: 2rem 1.25rem; background: light-dark(#fff, #13141b); }
      h1 { margin: 0.25rem 0 0.5rem; font-size: 1.75rem; }
      p, small { margin: 0; color: light-dark(#4d4b59, #b4b6c6); }
      .overline, .initial, .cancel { color: light-dark(#3a37a8, #aba8ff); font-weight: 600; }
      .overline { font-size: 0.8rem; letter-spacing: 0.06em; text-transform: uppercase; }
      form { display: grid; gap: 0.5rem; margin-top: 1.5rem; }
      button { display: flex; gap: 0.75rem; align-items: center; padding: 0.75rem; border: 1px solid light-dark(#e4e0d8, #333746); border-radius: 1rem; background: light-dark(#fff, #1c1e28); font: inherit; text-align: start; cursor: pointer; }
      button:hover { background: light-dark(#f6f4f0, #262935); }
      small { display: block; margin-top: 0.125rem; overflow-wrap: anywhere; }
      .initial { display: grid; flex: none; place-items: center; width: 2.75rem; height: 2.75rem; border-radius: 50%; background: light-dark(#ecebfb, #2a2958); }
      .cancel { justify-content: center; border: 0; background: none; }
    </style>
  </head>
  <body>
    <main>
      <p class="overline">Development only</p>
      <h1>Choose a test login</h1>
      <p>A real school shows its Google or Microsoft page here.</p>
      <form method="post">
        {% for login in test_logins %}
        <button name="sub" value="{{ login.email }}">
          <span class="initial" aria-hidden="true">{{ login.name[0] }}</span>
          <span>
            <strong>{{ login.name }}</strong>
            <small>{{ login.description }}</small>
            <small>{{ login.email }}</small>
          </span>
        </button>
        {% endfor %}
        <button class="cancel" name="action" value="deny">Cancel</button>
      </form>
    </main>
  </body>
</html>
