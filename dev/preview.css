/* A multiline input grows with its text on a phone; a textarea needs to be told to. */
textarea {
  field-sizing: content;
}
