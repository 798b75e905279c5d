@tailwind base;
@tailwind components;
@tailwind utilities;

/* TextField and SearchField draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}
