@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }
}

html {
  background-color: var(--page);
  color-scheme: light dark;
}

html :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

html input:focus-visible,
html textarea:focus-visible {
  outline-offset: -1px;
}

html input::placeholder,
html textarea::placeholder {
  color: var(--muted);
}
