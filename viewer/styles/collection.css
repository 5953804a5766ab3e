.collection {
  max-width: 960px;
  margin: 0 auto;
  padding: 20px 16px 8px;
}

.collection h1 {
  font: 600 var(--heading-lg) var(--font-family);
}

.collection ol {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(8.5rem, 22vw, 13rem), 1fr));
  gap: 8px;
  margin-top: 12px;
  list-style: none;
}

.collection a {
  display: block;
  height: 100%;
  padding: 8px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
}

/* Wider than any cropped court, whose lines would otherwise show beyond its viewBox. */
.collection svg {
  width: 100%;
  aspect-ratio: 1.55;
}

.collection h2 {
  margin: 6px 4px 0;
  font: inherit;
}
