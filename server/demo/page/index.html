<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Social Care Shift · Demo</title>
    <link rel="icon" href="/favicon.ico" />
    <link rel="stylesheet" href="/demo/page.css" />
    <script src="/demo/page.js" defer></script>
  </head>
  <body>
    <main>
      <div class="guide">
        <header>
          <span class="logo"><i data-lucide="heart-handshake"></i></span>
          <div>
            <h1>Social Care Shift</h1>
            <p>The real app and gateway, with fictional people.</p>
          </div>
        </header>

        <section class="card">
          <h2><i data-lucide="user-round"></i>Carers</h2>
          <div id="carers" class="rows"></div>
          <p>
            Tap one to pick up their phone. Organisation <code id="org-code"></code>, password
            <code id="password"></code>.
          </p>
        </section>

        <section class="card">
          <h2><i data-lucide="sparkles"></i>Make something happen</h2>
          <fieldset id="situations" class="rows" aria-label="Situations"></fieldset>
          <p id="outcome" class="banner" role="status"></p>
        </section>
      </div>

      <section class="stage" aria-label="Phone">
        <div class="controls">
          <button id="airplane" role="switch" aria-checked="false">
            <i data-lucide="plane"></i>Airplane mode<span class="track"></span>
          </button>
          <button id="turn" aria-pressed="false"><i data-lucide="rotate-cw"></i>Turn</button>
          <button id="restart"><i data-lucide="power"></i>Restart</button>
        </div>
        <div class="phone"><iframe id="phone" title="The app" src="/demo/phone"></iframe></div>
      </section>

      <section class="card office">
        <h2><i data-lucide="building-2"></i>Office feed<span id="link" class="chip"></span></h2>
        <ol id="feed" tabindex="0" aria-label="Events, newest first"></ol>
        <div class="empty">
          <span class="tile"><i data-lucide="inbox"></i></span>
          <strong>Nothing has arrived yet</strong>
          <p>Record and sign a visit in airplane mode, then switch it off and watch it arrive.</p>
        </div>
        <nav aria-label="The month’s end">
          <a href="/demo/open" target="_blank">Open points</a>
          <a id="statements" href="/demo/statements" target="_blank">Monthly statements</a>
        </nav>
      </section>
    </main>

    <template id="row">
      <button class="row">
        <span class="tile"></span>
        <span><strong></strong><small></small></span>
      </button>
    </template>

    <template id="event">
      <li>
        <time></time>
        <div><strong></strong><small></small><span class="marks"></span></div>
      </li>
    </template>
  </body>
</html>
