in: BH
source: { name: Bahrain eVisa, url: "https://www.evisa.gov.bh", asOf: 2026-02 }
rules:
  - entry: on-arrival
    note: You can also apply online before you travel.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: IN
