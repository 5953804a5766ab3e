<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="{{policy}}" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="only light" />
    {{preview}}
    <link rel="icon" href="{{iconUrl}}" />
    {{style}}
  </head>
  <body>
    <main>
      <section id="loading" class="message" role="status">
        <div class="spinner"></div>
        <p>Loading…</p>
        <noscript><p>Turn on JavaScript to watch plays.</p></noscript>
      </section>

      <section id="message" class="message" role="alert" hidden>
        <img src="{{iconUrl}}" alt="" width="72" height="72" />
        <h1 id="message-title"></h1>
        <p id="message-text"></p>
        <button id="retry" class="retry-button">Retry</button>
      </section>

      <section id="collection" class="collection" hidden>
        <h1 id="collection-title" dir="auto" tabindex="-1"></h1>
        <p id="play-count" class="overline"></p>
        <ol id="play-list"></ol>
      </section>

      <section id="play" class="play" hidden>
        <header>
          <button id="all-plays" class="icon-button" aria-label="All plays" hidden>
            <svg viewBox="0 0 24 24"><path d="m15 4 2 2-6 6 6 6-2 2-8-8z" /></svg>
          </button>
          <div>
            <p id="play-context" class="overline"></p>
            <h1 id="play-title" dir="auto" tabindex="-1"></h1>
          </div>
          <button id="next-play" class="link" hidden>Next play</button>
        </header>

        <div id="court" class="court" role="img" aria-label="Court diagram">
          <svg id="court-layer"></svg>
          <div id="name-layer"></div>
          <svg id="drawing-layer"></svg>
          <div id="token-layer"></div>
        </div>

        <div class="panel">
          <div id="player-choice" role="group" aria-label="Which player are you?">
            <p class="overline chips-heading" aria-hidden="true">Which player are you?</p>
            <div id="players" class="chips"></div>
          </div>
          <div id="option-choice" class="option-choice" role="group" aria-label="Options">
            <p class="overline" aria-hidden="true">Options</p>
            <div id="options" class="chips"></div>
          </div>

          <div class="narration">
            <p id="caption-heading" class="overline"></p>
            <p id="caption" class="caption" role="note" aria-label="Caption"></p>
            <div id="notes" class="notes"></div>
            <p id="announcement" class="announcement" role="log"></p>
          </div>

          <div id="controls" class="controls">
            <div id="scrubber" class="scrubber">
              <input id="scrubber-input" type="range" max="1" step="any" aria-label="Position" />
              <div id="segments"></div>
            </div>
            <div class="transport">
              <button id="loop" class="icon-button filled" aria-label="Loop">
                <svg viewBox="0 0 24 24">
                  <path d="M17 17H7v-3l-4 4 4 4v-3h12v-6h-2M7 7h10v3l4-4-4-4v3H5v6h2z" />
                </svg>
              </button>
              <button id="previous-action" class="icon-button" aria-label="Previous action">
                <svg viewBox="0 0 24 24"><path d="M5 5h3v14H5zm14 0v14L9 12z" /></svg>
              </button>
              <button id="toggle-playback" class="icon-button play-button">
                <svg viewBox="0 0 24 24"><path id="toggle-playback-icon" /></svg>
              </button>
              <button id="next-action" class="icon-button" aria-label="Next action">
                <svg viewBox="0 0 24 24"><path d="M16 5h3v14h-3zM5 5v14l10-7z" /></svg>
              </button>
              <button id="speed" class="icon-button filled"></button>
            </div>
          </div>

          <div class="extras">
            <button id="hide-defence" class="chip">Hide defence</button>
            <button id="mirror" class="chip">Mirror</button>
          </div>
          <ul id="legend" class="extras legend" aria-label="Legend"></ul>
        </div>
      </section>
    </main>

    <footer>
      <p id="save-copy-hint" role="status" hidden>
        Nothing opened? Install Pindown, tap Add from a link in its Playbook, and paste this link.
      </p>
      <img src="{{iconUrl}}" alt="" width="22" height="22" />
      <span>Drawn with Pindown</span>
      <a id="save-copy" class="link" hidden>Save a copy in the app</a>
    </footer>
    {{script}}
  </body>
</html>
