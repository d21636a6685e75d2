in: CI
source: { name: SNEDAI e-Visa, url: "https://snedai.com", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 90
    note: Apply online, then collect the visa at Abidjan airport.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US ZA
