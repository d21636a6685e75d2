in: KZ
source: { name: Government of Kazakhstan, url: "https://www.gov.kz", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Your host must report your arrival within three working days.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US
  - entry: visa-free
    days: 14
    passports: IN
  - entry: e-visa
    note: You need an invitation before you apply online.
    passports: ZA
