in: MW
source: { name: Malawi e-Visa, url: "https://evisa.gov.mw", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Visa waivers have changed lately, so check before you apply.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US
  - entry: visa-free
    passports: ZA
