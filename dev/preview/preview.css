/* A phone draws no focus ring inside a field. */
input,
textarea {
  outline: none;
}

/* A phone's screen can't be pushed sideways by something that overhangs it. */
#root {
  overflow: clip;
}

/* On a phone a covered screen keeps its size. Without one, its list would take every row to be in view. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.clock-picker {
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: #f5efe4;
  font-size: 16px;
}

/* Plus Jakarta Sans has no Cyrillic. A phone falls back to its own sans-serif, and a browser to a serif. */
@font-face {
  font-family: PlusJakartaSans_400Regular;
  src: local('Arial'), local('Liberation Sans');
  unicode-range: U+400-4FF;
}

@font-face {
  font-family: PlusJakartaSans_500Medium;
  src: local('Arial'), local('Liberation Sans');
  unicode-range: U+400-4FF;
}

@font-face {
  font-family: PlusJakartaSans_700Bold;
  src: local('Arial Bold'), local('Liberation Sans Bold');
  unicode-range: U+400-4FF;
}

@font-face {
  font-family: PlusJakartaSans_800ExtraBold;
  src: local('Arial Bold'), local('Liberation Sans Bold');
  unicode-range: U+400-4FF;
}
