in: AZ
source: { name: ASAN Visa, url: "https://evisa.gov.az", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 30
    note: Allow three working days. A stay of over 15 days must be registered.
    passports: eu AU BR CA CH GB IN JP KR MX NO NZ SG US ZA
  - entry: visa-free
    days: 30
    passports: CN
