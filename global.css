@tailwind base;
@tailwind components;
@tailwind utilities;

/* The ring has two colours, to show on any fill, and is inset, so that no scroll view clips it. */
[role][tabindex='0']:focus-visible {
  outline: 2px solid var(--color-focus);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--color-surface);
}
