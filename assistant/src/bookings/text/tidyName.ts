/** Gives the usual capitals to a name that is all in one case. */
export function tidyName(name: string): string {
  if (/\p{Lu}/u.test(name) && /\p{Ll}/u.test(name)) return name;
  return name
    .toLowerCase()
    .replace(/(?<![\p{L}'])(?!(?<=.)(?:de|del|di|du|am|of|upon)\b)\p{L}/gu, (letter) =>
      letter.toUpperCase(),
    );
}
