<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fairsies development</title>
    <link rel="icon" href="/panel/logo.png" />
    <link rel="stylesheet" href="/panel/panel.css" />
    <script src="/panel/panel.js" defer></script>
  </head>
  <body>
    <aside>
      <header>
        <img src="/panel/logo.png" alt="" width="44" height="44" />
        <div>
          <h1>Fairsies</h1>
          <p id="status" role="status">Development</p>
        </div>
      </header>

      <section>
        <h2>Try a swap</h2>
        <ol>
          <li>Sign up with any e-mail address.</li>
          <li>List a photo of your own.</li>
          <li>Swipe right: demo members want your item.</li>
          <li>Chat, then tap Mark swapped.</li>
        </ol>
      </section>

      <section>
        <h2>Inbox</h2>
        <div id="codes" aria-live="polite"></div>
        <p id="inbox-hint">Sign-in codes appear here. No e-mail leaves this computer.</p>
      </section>

      <section>
        <h2>Test logins</h2>
        <div id="logins"></div>
      </section>

      <section>
        <h2 id="suggester-heading">Photo suggester</h2>
        <form id="suggester" role="radiogroup" aria-labelledby="suggester-heading">
          <label><input type="radio" name="suggester" value="model" />Model</label>
          <label><input type="radio" name="suggester" value="fixed" />Fixed JSON</label>
          <label><input type="radio" name="suggester" value="error" />Error</label>
        </form>
        <progress id="model-progress" aria-label="Model download" hidden></progress>
        <p id="model-status"></p>
      </section>
    </aside>

    <main id="phones"></main>
    <pre id="error" role="alert" hidden></pre>

    <template id="code-template">
      <div class="row">
        <div>
          <strong class="code"></strong>
          <p></p>
        </div>
        <button type="button">Copy</button>
      </div>
    </template>

    <template id="login-template">
      <div class="row">
        <div>
          <strong></strong>
          <p></p>
        </div>
      </div>
    </template>

    <template id="phone-template">
      <figure>
        <div class="phone">
          <div class="placeholder">
            <img src="/panel/logo.png" alt="" width="72" height="72" />
            <strong>Building the app…</strong>
            <p>The first build takes a minute or two.</p>
          </div>
          <iframe hidden></iframe>
        </div>
        <figcaption></figcaption>
      </figure>
    </template>
  </body>
</html>
