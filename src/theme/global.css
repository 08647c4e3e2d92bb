@tailwind base;
@tailwind components;
@tailwind utilities;

/* Replaces the low-contrast grey of Tailwind's base styles. */
input::placeholder,
textarea::placeholder {
    color: rgb(var(--on-surface-variant));
}
