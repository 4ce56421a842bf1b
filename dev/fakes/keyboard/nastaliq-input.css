/* A single-line DOM input clips at its padding, which cuts the stroke of an initial ک or گ. */
input[style*='Nastaliq'] {
  text-indent: 0.4em;
}
