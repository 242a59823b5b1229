/* react-native-web draws a small switch and ignores `thumbColor` while it is on. These rules give
   the preview the proportions and the thumb colour of a phone's switch. */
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
