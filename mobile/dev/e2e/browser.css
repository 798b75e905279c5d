/* Tailwind's base styles, which a phone ignores, override `placeholderTextColor` in a browser. */
#root ::placeholder,
#root :placeholder-shown,
[aria-modal] ::placeholder,
[aria-modal] :placeholder-shown {
  color: rgb(var(--color-textMuted));
}
