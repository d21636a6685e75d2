@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: light dark;
  background-color: rgb(var(--background));
}
