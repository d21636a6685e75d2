in: MA
source: { name: Accès Maroc, url: "https://www.acces-maroc.ma", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ US
  - entry: visa-free
    days: 30
    passports: SG
  - entry: e-visa
    days: 30
    note: Apply on the official site before you travel.
    passports: IN
  - entry: visa
    passports: ZA
