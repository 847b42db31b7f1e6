/* Draws the status bar and the home indicator, so that a screenshot shows any content that they would cover. */
html::before,
html::after {
  position: fixed;
  z-index: 9999;
  color: light-dark(#221c20, #f5f0ec);
}

html::before {
  content: '20:00';
  inset: 0 0 auto;
  padding-left: 11%;
  font: 16px/50px Figtree_600SemiBold;
}

html::after {
  content: '';
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
