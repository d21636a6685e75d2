in: TG
source: { name: Togo Voyage, url: "https://voyage.gouv.tg", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply at least a week ahead.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US
