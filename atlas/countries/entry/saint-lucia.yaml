in: LC
source: { name: Government of Saint Lucia, url: "https://www.govt.lc", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Fill in the online arrival form before you fly. Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
