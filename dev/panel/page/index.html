<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shiftworth (development)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="panel.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <iframe name="app" title="Shiftworth" src="/app" allow="geolocation *"></iframe>
    <aside>
      <h1>Dev panel</h1>

      <h2>Sign in as</h2>
      <div class="actions">
        <a href="/app/teen" target="app">Sample teen</a>
        <a href="/app/staff" target="app">Sample staff member</a>
      </div>

      <h2>API faults</h2>
      <label><input type="checkbox" name="delay" /> Delay every request</label>
      <label><input type="checkbox" name="failure" /> Fail every request</label>
      <label><input type="checkbox" name="unauthorized" /> Answer with a 401</label>

      <h2>Phone</h2>
      <div class="actions">
        <a href="/app" target="app">Restart</a>
        <button id="tap-reminder">Tap the monthly reminder</button>
      </div>

      <h2>Codes and messages</h2>
      <ul id="messages" aria-live="polite"></ul>
    </aside>
  </body>
</html>
