<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Ograda dev controls</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.45 system-ui,
          sans-serif;
        background: light-dark(#f5f3ee, #0e1422);
        color: light-dark(#15213b, #eef1f7);
      }
      body {
        max-width: 1100px;
        margin: auto;
        padding: 16px;
      }
      main {
        display: grid;
        gap: 16px;
        align-items: start;
        grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
      }
      section {
        margin-bottom: 16px;
        padding: 20px;
        border-radius: 22px;
        background: light-dark(#fff, #182136);
      }
      h2 {
        margin: 0;
        font-size: 19px;
      }
      p,
      small {
        color: light-dark(#5b6373, #a3acbf);
      }
      p {
        margin: 4px 0 12px;
      }
      small {
        display: block;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      ul {
        max-height: 420px;
        margin: 0;
        padding: 0;
        overflow: auto;
        list-style: none;
      }
      li {
        padding: 8px 0;
        border-top: 1px solid light-dark(#eae7df, #26314b);
      }
      button,
      input,
      select {
        max-width: 100%;
        padding: 6px 10px;
        font: inherit;
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
        padding: 6px 0;
      }
      .row > div {
        flex: 1;
      }
      li button {
        font-size: 13px;
      }
      #problem {
        color: light-dark(#a8231a, #ffa79c);
      }
      output {
        overflow-wrap: anywhere;
      }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Ograda dev controls</h1>
    <p>The mail, gate, store and clock that the dev server runs on. <a id="app">Open the app</a></p>
    <p id="problem" role="alert"></p>
    <main>
      <div>
        <section>
          <h2>Test logins</h2>
          <p>Any other address makes a new user.</p>
          <ul id="logins"></ul>
        </section>
        <section>
          <h2>Inbox</h2>
          <p>Every e-mail that the server has sent since it started, newest first.</p>
          <ul id="inbox" tabindex="0"></ul>
        </section>
        <section>
          <h2>Bank and store</h2>
          <p>
            <a href="/dev/statement.csv" download>Download a bank statement</a> that pays the
            pending transfers.
          </p>
          <p>Buys a pending card or wallet payment, and shows the receipt to send.</p>
          <form id="purchase" class="row">
            <label>Payment id <input name="paymentId" required /></label>
            <button>Buy</button>
            <output name="receipt"></output>
          </form>
        </section>
      </div>
      <div>
        <section>
          <h2>Clock and jobs</h2>
          <p id="now"></p>
          <div class="row">
            <button data-hours="1">+1 hour</button>
            <button data-hours="24">+1 day</button>
            <button data-hours="168">+1 week</button>
            <button id="real-time">Real time</button>
            <button id="jobs">Run jobs</button>
          </div>
          <form id="clock" class="row">
            <label>Move to <input name="now" type="datetime-local" required /></label>
            <button>Set</button>
          </form>
        </section>
        <section>
          <h2>Gate</h2>
          <label class="row">
            New plates are
            <select id="answer">
              <option value="recognised">recognised after 3 seconds</option>
              <option value="not_recognised">not recognised</option>
              <option value="silent">never answered</option>
              <option value="down">not received: the gate is down</option>
            </select>
          </label>
          <div class="row">
            <select id="site" aria-label="Association"></select>
            <label><input id="connected" type="checkbox" /> Connected</label>
          </div>
          <form id="type-in" class="row">
            <label>Enter at the barrier <input name="plate" size="10" required /></label>
            <button>Add</button>
          </form>
          <label class="row">Find a plate <input id="filter" type="search" /></label>
          <ul id="plates"></ul>
        </section>
      </div>
    </main>
  </body>
</html>
