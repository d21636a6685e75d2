in: KG
source: { name: Kyrgyz e-Visa portal, url: "https://www.evisa.e-gov.kg", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: The limits on repeat stays have changed lately, so check them.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN ZA
