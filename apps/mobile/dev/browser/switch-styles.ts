const switchRules = `
div:has(> input[role='switch']) {
  width: 46px !important;
  height: 28px !important;
}

div:has(> input[role='switch']) > div:first-of-type {
  height: 100%;
  border-radius: 14px !important;
}

div:has(> input[role='switch']) > div:last-of-type {
  width: 24px !important;
  height: 24px !important;
  margin-top: 2px;
  margin-left: 2px !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:last-of-type {
  margin-left: -26px !important;
}
`;

/**
 * react-native-web draws a small switch and ignores `thumbColor` while it is on. This gives the
 * preview a phone's switch. A CSS import would be dropped by the screenshots' `--no-dev` bundle.
 */
export function addSwitchStyles(): void {
  const style = document.createElement('style');
  style.textContent = switchRules;
  document.head.append(style);
}
