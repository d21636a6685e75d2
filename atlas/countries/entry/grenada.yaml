in: GD
source: { name: Government of Grenada, url: "https://www.gov.gd", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB IN JP KR NO NZ SG US ZA
