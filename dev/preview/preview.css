/* A phone draws no focus ring inside a field. */
input,
textarea {
  outline: none;
}

.clock-picker {
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: #f5efe4;
  font-size: 16px;
}
