in: BJ
source: { name: Benin e-Visa, url: "https://evisa.bj", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply at least a week ahead.
    passports: eu AU BR CA CH GB IN JP KR MX NO NZ US
  - entry: visa-free
    passports: ZA
