in: BY
source: { name: Ministry of Foreign Affairs of Belarus, url: "https://mfa.gov.by", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: This holds at the international airports, but not on flights to or from Russia. Medical insurance is required.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG
  - entry: visa-free
    days: 30
    passports: CN
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: US
  - entry: visa
    passports: IN ZA
