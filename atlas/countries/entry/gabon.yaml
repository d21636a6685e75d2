in: GA
source: { name: Gabon e-Visa, url: "https://evisa.dgdi.ga", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: The online service is sometimes suspended, so confirm with an embassy.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US
