in: UZ
source: { name: Uzbekistan e-Visa portal, url: "https://e-visa.gov.uz", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Keep the registration slip from each hotel.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG
  - entry: e-visa
    days: 30
    note: Apply on the official site before you travel.
    passports: IN
  - entry: visa
    passports: ZA
  - entry: e-visa
    days: 30
    note: A waiver was announced for 2026, so check whether you still need to apply.
    passports: US
