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
        <p>Loading the play…</p>
        <noscript><p>Turn on JavaScript to watch it.</p></noscript>
      </section>

      <section id="not-found" class="message" role="alert" hidden>
        <div id="empty-court" class="empty-court" aria-hidden="true"></div>
        <h1>Play not found</h1>
        <p>It's no longer shared, or part of the link is missing. Ask your coach for a new link.</p>
      </section>

      <section id="load-error" class="message" role="alert" hidden>
        <h1>Can't load the play</h1>
        <p id="load-error-cause"></p>
        <button id="retry" class="retry-button">Retry</button>
      </section>

      <article id="play" class="play" hidden>
        <header>
          <h1 id="play-name" dir="auto"></h1>
          <span id="format" class="badge"></span>
        </header>

        <div id="court" class="court" role="img">
          <svg id="court-layer"></svg>
          <svg id="token-layer" class="token-layer"></svg>
        </div>

        <div class="panel">
          <div aria-live="polite" aria-atomic="true">
            <p id="scene-counter" class="scene-counter"></p>
            <div id="notes" class="notes"></div>
          </div>

          <div id="controls" class="controls">
            <div id="scrubber" class="scrubber">
              <input id="scrubber-input" type="range" step="any" value="0" aria-label="Position" />
            </div>
            <div class="transport">
              <button id="previous-scene" class="icon-button" aria-label="Previous scene">
                <svg viewBox="0 0 24 24"><path d="M5 5h3v14H5zm14 0v14L9 12z" /></svg>
              </button>
              <button id="toggle-playback" class="icon-button play-button" aria-label="Play">
                <svg viewBox="0 0 24 24"><path id="toggle-playback-icon" /></svg>
              </button>
              <button id="next-scene" class="icon-button" aria-label="Next scene">
                <svg viewBox="0 0 24 24"><path d="M16 5h3v14h-3zM5 5v14l10-7z" /></svg>
              </button>
              <div id="speeds" class="speeds" role="radiogroup" aria-label="Speed">
                <label
                  ><input type="radio" name="speed" value="0.5" autocomplete="off" /><span
                    >0.5×</span
                  ></label
                >
                <label
                  ><input type="radio" name="speed" value="1" autocomplete="off" checked /><span
                    >1×</span
                  ></label
                >
                <label
                  ><input type="radio" name="speed" value="2" autocomplete="off" /><span
                    >2×</span
                  ></label
                >
              </div>
            </div>
          </div>

          <ul id="legend" class="legend" aria-label="Legend"></ul>
        </div>
      </article>
    </main>

    <footer><img src="{{iconUrl}}" alt="" width="22" height="22" />Drawn with Pindown</footer>
    {{script}}
  </body>
</html>
