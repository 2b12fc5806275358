/* A phone draws no focus ring inside a field. */
input,
textarea {
  outline: none;
}
