in: PK
source: { name: Pakistan Online Visa System, url: "https://visa.nadra.gov.pk", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply several weeks ahead on the official site.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: Tourist visas are not normally issued to Indian citizens.
    passports: IN
