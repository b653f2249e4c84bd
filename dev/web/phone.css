@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * A covered screen keeps its layout, as on a phone. The stack's browser build
 * collapses it, so its FlashList would measure empty rows and render them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
