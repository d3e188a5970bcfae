:root {
  color-scheme: light dark;
}
.desk,
.desk main {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}
/* As on a phone, only `selectable` text is. Otherwise each tap has the browser search the page for a caret. */
.desk main {
  user-select: none;
}
.desk main * {
  scrollbar-width: none;
}
/* A phone detaches the tabs that lie behind. A browser would go on styling and painting them. */
.desk main [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
.desk.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e2e0dc, #0c0c0d);
}
.wide main {
  flex: none;
  width: 390px;
  height: min(844px, 96vh);
  border-radius: 36px;
  box-shadow:
    0 0 0 1px light-dark(#0001, #fff2),
    0 12px 40px #0002;
}
aside,
aside section {
  display: grid;
  gap: 8px;
}
aside {
  width: 300px;
  max-height: 96vh;
  gap: 24px;
  overflow: auto;
  font:
    13px DMSans-Regular,
    sans-serif;
}
aside h2 {
  margin: 0;
  font:
    11px DMSans-Bold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
aside p {
  margin: 0;
}
aside b {
  font:
    13px DMSans-Bold,
    sans-serif;
}
aside form,
aside div,
aside label {
  display: flex;
  align-items: center;
  gap: 6px;
}
aside button,
aside form input {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#fff, #242426);
  font: inherit;
  text-align: left;
}
aside button {
  cursor: pointer;
}
aside form input {
  flex: 1;
  min-width: 0;
}
/* In a browser a switch keeps a thumb colour of its own, and ignores hitSlop. */
div:has(+ input[role='switch']) {
  background: white !important;
}
input[role='switch'] {
  inset: -12px -2px;
  width: 44px;
  height: 44px;
}
/* A covered screen keeps its layout, as on a phone: a list that measured nothing would mount every row. */
.desk main [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  /* Unlike `visibility`, neither is inherited, which would restyle every shape of every drawing. */
  content-visibility: hidden;
  opacity: 0;
}
