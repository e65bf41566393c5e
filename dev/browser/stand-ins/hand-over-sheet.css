/* Blue and grey, so that nobody takes the system's sheet for a screen of the app. */

.hand-over[open] {
  --accent: #0b5cd5;
  --muted: #5b616b;
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  max-width: none;
  max-height: none;
  display: flex;
  align-items: flex-end;
  margin: 0;
  padding: 0;
  border: 0;
  overflow: hidden;
  background: rgb(0 0 0 / 45%);
  color: #16181d;
  font:
    15px/1.45 system-ui,
    sans-serif;

  &::backdrop {
    background: none;
  }

  form {
    box-sizing: border-box;
    display: flex;
    flex-direction: column;
    gap: 14px;
    width: 100%;
    max-height: 92%;
    padding: 18px 16px 24px;
    border-radius: 18px 18px 0 0;
    background: #f1f2f5;
  }

  blockquote {
    margin: 0;
    padding: 12px;
    border-radius: 12px;
    background: white;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

.hand-over-heading {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;

  h2 {
    margin: 0;
    font-size: 18px;
  }

  span {
    padding: 2px 8px;
    border-radius: 6px;
    background: #dfe2e8;
    font-size: 12px;
  }

  p {
    grid-column: 1 / -1;
    margin: 2px 0 0;
    color: var(--muted);
    font-size: 13px;
  }
}

.hand-over-content {
  display: grid;
  gap: 10px;
  overflow-y: auto;
}

.hand-over-images {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;

  li {
    position: relative;

    &:only-child {
      grid-column: 1 / -1;
    }
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    object-fit: contain;
    border-radius: 8px;
    background: #dfe2e8;
  }

  a {
    position: absolute;
    inset: 0;
    display: grid;
    place-items: end;
    padding: 6px;
    text-decoration: none;
  }

  span {
    padding: 2px 8px;
    border-radius: 12px;
    background: #16181d;
    color: white;
    font-size: 12px;
  }
}

.hand-over-file {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 0 8px 12px;
  border-radius: 12px;
  background: white;

  strong {
    display: block;
    overflow-wrap: anywhere;
  }

  small {
    color: var(--muted);
  }

  a {
    flex: none;
    padding: 12px;
    color: var(--accent);
    font-weight: 600;
    text-decoration: none;
  }
}

.hand-over-buttons {
  display: flex;
  gap: 10px;

  button {
    flex: 1;
    min-height: 46px;
    border: 0;
    border-radius: 12px;
    background: white;
    color: var(--accent);
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &[value='done'] {
      background: var(--accent);
      color: white;
    }

    &:active {
      filter: brightness(0.92);
    }
  }
}
