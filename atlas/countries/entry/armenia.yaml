in: AM
source: { name: Ministry of Foreign Affairs of Armenia, url: "https://www.mfa.am/en/visa", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 180
    passports: eu AU BR CH GB JP KR NO NZ SG US
  - entry: visa-free
    days: 90
    passports: CN
  - entry: on-arrival
    note: You can also apply online before you travel.
    passports: CA MX ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: IN
