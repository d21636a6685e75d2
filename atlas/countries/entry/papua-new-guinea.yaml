in: PG
source: { name: Papua New Guinea Immigration, url: "https://ica.gov.pg", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US
