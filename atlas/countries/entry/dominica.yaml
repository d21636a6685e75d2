in: DM
source: { name: Government of Dominica, url: "https://dominica.gov.dm", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Fill in the online arrival form before you fly. Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
