in: MM
source: { name: Myanmar eVisa, url: "https://evisa.moip.gov.mm", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 28
    note: Apply on the official site before you travel.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US ZA
  - entry: visa-free
    note: This holds only at the international airports.
    passports: SG
