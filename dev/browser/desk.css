.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dedad5;
  color: #1c1917;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #1c1917;
  border-radius: 32px;
  background: #f6f4f2;
  box-shadow: 0 16px 40px rgb(28 25 23 / 25%);
}

aside {
  display: grid;
  gap: 10px;
  width: 310px;
  max-height: 100vh;
  overflow-y: auto;
}

section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
}

h1,
h2,
p {
  width: 100%;
  margin: 0;
  font-size: 13px;
}

h1 {
  font-size: 17px;
}

p {
  color: #68625d;
  overflow-wrap: anywhere;
}

a,
code {
  color: #b42318;
  font-weight: 700;
}

code {
  font-size: 16px;
  user-select: all;
}

label {
  display: flex;
  align-items: center;
  gap: 2px;
  accent-color: #d92d20;
}

button {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: #f1eeeb;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:hover {
    background: #e8e4e0;
  }

  &[aria-pressed='true'] {
    background: #1c1917;
    color: #fff;
  }
}

@media (width < 760px) {
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
