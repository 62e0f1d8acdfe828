<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rafiq</title>
    <link rel="icon" href="../src/image/logo.png" />
    <link rel="stylesheet" href="./preview.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <main id="app"></main>
    <template id="desk">
      <iframe title="Rafiq on a phone" allow="camera; microphone; clipboard-write"></iframe>
      <aside>
        <h1>Rafiq</h1>
        <p>The phone app’s own code in a browser, with an invented insurer.</p>
        <h2>Sign in with</h2>
        <dl id="accounts"></dl>
        <h2>Latest SMS</h2>
        <output id="sms" dir="auto">None yet.</output>
        <h2>Phone</h2>
        <label><input type="checkbox" id="flightMode" /> Flight mode</label>
        <label><input type="checkbox" id="largeText" /> Text at 200%</label>
        <label><input type="checkbox" data-permission="location" /> Deny location</label>
        <label><input type="checkbox" data-permission="notifications" /> Deny notifications</label>
        <h2>Server</h2>
        <label><input type="checkbox" data-fault="latencyMs" value="1500" /> Slow answers</label>
        <label
          ><input type="checkbox" data-fault="errorRate" value="0.5" /> Half of all requests
          fail</label
        >
        <p>
          <button data-minutes="15">+15 minutes</button>
          <button data-minutes="60">+1 hour</button>
          <button data-minutes="1440">+1 day</button>
        </p>
        <p>Act as the back office with <code>npm run office</code>.</p>
      </aside>
    </template>
  </body>
</html>
