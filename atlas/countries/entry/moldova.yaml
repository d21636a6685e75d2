in: MD
source: { name: Moldova eVisa, url: "https://www.evisa.gov.md", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN ZA
