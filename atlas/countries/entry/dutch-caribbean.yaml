in: AW CW SX BQ
source: { name: Government of the Netherlands, url: "https://www.netherlandsworldwide.nl", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Each island has its own online arrival form or visitor tax, so check before you fly.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: You need a Caribbean visa, unless you hold a valid multiple-entry Schengen visa.
    passports: CN IN ZA
